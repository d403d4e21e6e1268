import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

import {OperatorError} from '../command';

/** The package is an optional dependency, with binaries for Linux and Apple silicon only. */
export async function importValhalla() {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (error) {
    throw new OperatorError(
      `Routing needs @valhallajs/valhallajs, which did not load on ${process.platform}-${process.arch}: ${String(error)}`,
    );
  }
}

/** Runs the package's `valhalla` command and returns its output. */
export async function runValhallaCli(...args: string[]): Promise<string> {
  try {
    const packageEntry = createRequire(import.meta.url).resolve(
      '@valhallajs/valhallajs',
    );
    const cliPath = path.join(
      path.dirname(packageEntry),
      'bin',
      'valhalla-cli.js',
    );
    const {stdout} = await promisify(execFile)(process.execPath, [
      cliPath,
      ...args,
    ]);
    return stdout.trim();
  } catch (error) {
    throw new OperatorError(
      `Building tiles needs python3 and @valhallajs/valhallajs (Linux or Apple silicon). ${String(error)}`,
    );
  }
}
