import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

interface ServiceOptions {
  npmArguments: string[];
  environment: Record<string, string | number>;
  readinessUrl: string;
}

/** Runs an npm script until `readinessUrl` answers, and returns the function that stops it. */
export async function startService({
  npmArguments,
  environment,
  readinessUrl,
}: ServiceOptions) {
  const child = spawn('npm', npmArguments, {
    env: {...process.env, ...environment} as NodeJS.ProcessEnv,
    detached: true,
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  const stop = async () => {
    if (child.pid && child.exitCode === null) {
      // The negative PID signals the process group, which includes npm's children.
      process.kill(-child.pid, 'SIGTERM');
    }
    await closed;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(readinessUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(
        `npm ${npmArguments.join(' ')} did not answer at ${readinessUrl}:\n${output}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return stop;
}
