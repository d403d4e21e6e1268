import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import webpack from 'webpack';

import {getHermesBinaryPath} from './hermesBinary';

const BUNDLE_NAME = 'bundle.js';
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Bundles `entryPath` and its imports through React Native's Babel preset. */
async function writeBundle(entryPath: string, outputDirectory: string) {
  const compile = promisify<webpack.Configuration, webpack.Stats | undefined>(
    webpack,
  );
  const stats = await compile({
    mode: 'none',
    target: ['web', 'es5'],
    entry: path.resolve(entryPath),
    output: {path: outputDirectory, filename: BUNDLE_NAME},
    optimization: {nodeEnv: 'production'},
    resolve: {
      extensions: ['.ts', '.js', '.json'],
      mainFields: ['react-native', 'browser', 'main'],
    },
    module: {
      rules: [
        {
          test: /\.(ts|[cm]?js)$/,
          type: 'javascript/auto',
          resolve: {fullySpecified: false},
          exclude: /node_modules[\\/]@babel[\\/]runtime/,
          loader: 'babel-loader',
          options: {
            configFile: false,
            cacheDirectory: true,
            compact: false,
            sourceType: 'unambiguous',
            presets: ['module:@react-native/babel-preset'],
            plugins: ['@babel/plugin-transform-export-namespace-from'],
          },
        },
      ],
    },
  });
  if (stats?.hasErrors()) {
    throw new Error(stats.toString('errors-only'));
  }
}

/**
 * Runs a TypeScript or JavaScript entry file on the Hermes VM and returns what
 * it passed to the global `print`. The VM has no `console` or `performance`.
 */
export async function runOnHermes(entryPath: string): Promise<string> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hotar-hermes-'));
  try {
    await writeBundle(entryPath, outputDirectory);
    return execFileSync(
      getHermesBinaryPath('hermes-engine-cli', 'hermes'),
      ['-O', '-w', path.join(outputDirectory, BUNDLE_NAME)],
      {
        encoding: 'utf8',
        maxBuffer: MAX_OUTPUT_BYTES,
        // The VM encodes its output by the locale.
        env: {...process.env, LC_ALL: 'C.UTF-8'},
      },
    );
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
