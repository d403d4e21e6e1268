import {DOMParser} from '@xmldom/xmldom';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after} from 'node:test';

const BUILD_OUTPUT_PATTERN = /(^|[\\/])(build|Pods|\.gradle|\.cxx)[\\/]/;

export const readText = (filePath: string) => readFileSync(filePath, 'utf8');

/** The files under `directory` whose path matches `pattern`, without build output. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(name => pattern.test(name) && !BUILD_OUTPUT_PATTERN.test(name))
    .map(name => path.join(directory, name));
}

export function parseXml(filePath: string) {
  const parser = new DOMParser({
    onError(_level, message) {
      throw new Error(`${filePath}: ${message}`);
    },
  });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

/** The directory is removed when the calling suite or test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'hotar-check-'));
  after(() => rmSync(directory, {recursive: true}));
  return directory;
}

export function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    {encoding: 'utf8', stdio: 'pipe'},
  );
}
