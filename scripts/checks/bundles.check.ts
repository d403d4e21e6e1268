import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';
import {before, describe, test} from 'node:test';

import {getHermesBinaryPath} from '../hermes/hermesBinary';
import {
  createTemporaryDirectory,
  readText,
  runReactNativeCli,
} from './nativeFiles';

const MAX_BUNDLE_BYTES = 5_000_000;
const SHIPPED_SOURCE_PATTERN =
  /^(index\.js|App\.tsx|app\.json|global\.css|src\/|core\/src\/|node_modules\/)/;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(src|core)\/.*(\.test\.|__tests__)|node_modules\/(leaflet|react-dom|react-native-web)\//;

/** Built-ins that Node and Chromium have and React Native's Hermes lacks. */
const MISSING_BUILT_IN_PATTERN =
  /\b(TextDecoder|structuredClone|Intl\.(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames)|crypto\.(randomUUID|subtle)|AbortSignal\.(timeout|any))\b|\.(toSorted|formatToParts)\(/;

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = path.join(createTemporaryDirectory(), 'index.bundle');
    let sourcePaths: string[] = [];

    before(() => {
      runReactNativeCli(
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
      );
      const {sources}: {sources: string[]} = JSON.parse(
        readText(`${bundlePath}.map`),
      );
      sourcePaths = sources
        .filter(source => path.isAbsolute(source))
        .map(source => path.relative('.', source).replaceAll(path.sep, '/'));
    });

    test('holds the phone adapters', () => {
      assert.ok(sourcePaths.includes('src/native/createNativeServices.ts'));
    });

    test('holds nothing from dev/, the server or the tests', () => {
      const unexpectedPaths = sourcePaths.filter(
        source =>
          !SHIPPED_SOURCE_PATTERN.test(source) ||
          DEVELOPMENT_SOURCE_PATTERN.test(source),
      );
      assert.deepEqual(unexpectedPaths, []);
    });

    test('has no app source that uses a built-in missing from Hermes', () => {
      const offendingPaths = sourcePaths
        .filter(source => /^(src|core)\//.test(source))
        .filter(source => MISSING_BUILT_IN_PATTERN.test(readText(source)));
      assert.deepEqual(offendingPaths, []);
    });

    test("holds NativeWind's compiled styles", () => {
      assert.ok(readText(bundlePath).includes('fontFamily:"Inter-Regular"'));
    });

    test('is under 5 MB', context => {
      const {size} = statSync(bundlePath);
      context.diagnostic(`JavaScript: ${size} bytes`);
      assert.ok(size < MAX_BUNDLE_BYTES);
    });

    test('compiles to Hermes bytecode', context => {
      const bytecodePath = `${bundlePath}.hbc`;
      execFileSync(getHermesBinaryPath('hermes-compiler/hermesc', 'hermesc'), [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        '-out',
        bytecodePath,
        bundlePath,
      ]);
      const {size} = statSync(bytecodePath);
      context.diagnostic(`Bytecode: ${size} bytes`);
      assert.ok(size > 0);
    });
  });
}
