import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

import {fonts} from '../../src/constants/theme';
import {listFiles, parseXml, readText} from './nativeFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;
const manifest = parseXml(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);

function listAttributes(tagName: string, attributeName: string) {
  return [...manifest.getElementsByTagName(tagName)]
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element => element.getAttribute(`android:${attributeName}`));
}

/** Every resource as it is referenced, such as `@color/brand`. */
function listResourceNames() {
  return listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
      ? [...parseXml(filePath).getElementsByTagName('*')].map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : [`@${type}/${path.parse(filePath).name}`];
  });
}

test('every Android XML file parses and refers to existing resources', () => {
  const resourceNames = listResourceNames();
  for (const filePath of listFiles(SOURCE_DIRECTORY, /\.xml$/)) {
    parseXml(filePath);
    for (const [name] of readText(filePath).matchAll(/@[a-z]+\/\w+/g)) {
      assert.ok(resourceNames.includes(name), `${name} in ${filePath}`);
    }
  }
});

test('the manifest requests only the permissions that the app uses', () => {
  assert.deepEqual(listAttributes('uses-permission', 'name'), [
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.VIBRATE',
  ]);
});

test('hotar:// links open the running activity', () => {
  assert.deepEqual(listAttributes('data', 'scheme'), ['hotar']);
  assert.deepEqual(listAttributes('activity', 'launchMode'), ['singleTask']);
});

test('app data is excluded from backup and device transfer', () => {
  assert.deepEqual(listAttributes('application', 'allowBackup'), ['false']);
  assert.deepEqual(listAttributes('application', 'dataExtractionRules'), [
    '@xml/data_extraction_rules',
  ]);
});

test('the Maps key is injected by Gradle', () => {
  assert.deepEqual(listAttributes('meta-data', 'value'), [
    '${googleMapsApiKey}',
  ]);
  assert.match(readText('android/app/build.gradle'), /"googleMapsApiKey"/);
});

test('both location libraries get the Play Services version of react-native-maps', () => {
  const [, expectedVersion] =
    /'googlePlayServicesLocationVersion', '([\d.]+)'/.exec(
      readText('node_modules/react-native-maps/android/build.gradle'),
    ) ?? [];
  const versions = [
    ...readText('android/build.gradle').matchAll(/LocationVersion = "(.+)"/g),
  ].map(([, version]) => version);

  assert.deepEqual(versions, [expectedVersion, expectedVersion]);
});

test('every font family has a file of its name', () => {
  for (const family of Object.values(fonts)) {
    assert.ok(existsSync(`src/assets/fonts/${family}.ttf`), family);
  }
});
