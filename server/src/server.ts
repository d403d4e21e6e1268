import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

import {createApp} from './app';
import {OperatorError} from './command';
import {closeContext, type Context} from './context';
import {startWorkers} from './workers';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(
  context: Context,
  app: RequestListener = createApp(context),
): Promise<RunningServer> {
  const {host, port} = context.config;
  const stopWorkers = await startWorkers(context);
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, app);
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on HOST=${host} PORT=${port}: ${error.message}`,
    );
  });

  async function closeHttpServer() {
    // close() leaves a keep-alive connection open when its request ends afterwards.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const timeoutTimer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await closeHttpServer();
      await stopWorkers();
      await closeContext(context);
    },
  };
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
