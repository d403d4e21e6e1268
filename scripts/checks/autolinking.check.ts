import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

import packageJson from '../../package.json';
import {
  createTemporaryDirectory,
  readText,
  runReactNativeCli,
} from './nativeFiles';

interface CliConfig {
  project: {
    android: {applicationId: string};
    ios: {xcodeProject: {name: string}};
  };
  dependencies: Record<
    string,
    {
      platforms: {
        android: {packageInstance: string | null} | null;
        ios: {podspecPath: string; scriptPhases: unknown[]} | null;
      };
    }
  >;
}

const config: CliConfig = JSON.parse(runReactNativeCli('config'));
const nativeLibraries = Object.keys(packageJson.dependencies).filter(
  name =>
    name !== 'react-native' &&
    existsSync(path.join('node_modules', name, 'android/src')),
);

test('the CLI finds both native projects', () => {
  assert.equal(config.project.android.applicationId, 'ro.hotar.app');
  assert.match(config.project.ios.xcodeProject.name, /^Hotar\./);
});

test('every library with native code is autolinked on both platforms', () => {
  assert.ok(nativeLibraries.includes('react-native-maps'));
  for (const name of nativeLibraries) {
    const platforms = config.dependencies[name]?.platforms;
    assert.ok(platforms?.android?.packageInstance, `${name} on Android`);
    assert.ok(platforms.ios?.podspecPath, `${name} on iOS`);
  }
});

test('Crashlytics has an iOS build phase only with a Firebase file', () => {
  const {ios} =
    config.dependencies['@react-native-firebase/crashlytics']?.platforms ?? {};
  const expectedCount = existsSync('ios/GoogleService-Info.plist') ? 1 : 0;
  assert.equal(ios?.scriptPhases.length, expectedCount);
});

test('codegen generates every library that ships no generated code', () => {
  const outputDirectory = createTemporaryDirectory();
  runReactNativeCli(
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  );
  const generatedPaths = readdirSync(outputDirectory, {recursive: true}).join(
    '\n',
  );
  const specNames = nativeLibraries
    .map(name => path.join('node_modules', name, 'package.json'))
    .map(packagePath => JSON.parse(readText(packagePath)).codegenConfig)
    .filter(codegen => codegen && !codegen.includesGeneratedCode)
    .map(codegen => codegen.name);

  assert.ok(specNames.length > 0);
  for (const specName of specNames) {
    assert.ok(generatedPaths.includes(specName), specName);
  }
});
