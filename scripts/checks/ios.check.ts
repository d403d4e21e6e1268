import {parse as parseXcodeProject} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {parse as parsePlist} from 'plist';
import {z} from 'zod';

import appJson from '../../app.json';
import {fonts} from '../../src/constants/theme';
import {
  createTemporaryDirectory,
  listFiles,
  parseXml,
  readText,
} from './nativeFiles';

const XCODE_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const info = z
  .looseObject({
    CFBundleURLTypes: z.array(
      z.object({CFBundleURLSchemes: z.array(z.string())}),
    ),
    NSAppTransportSecurity: z.object({NSAllowsArbitraryLoads: z.boolean()}),
    NSLocationTemporaryUsageDescriptionDictionary: z.record(
      z.string(),
      z.string(),
    ),
    UIAppFonts: z.array(z.string()),
  })
  .parse(parsePlist(readText('ios/Hotar/Info.plist')));

const projectText = readText('ios/Hotar.xcodeproj/project.pbxproj');
const projectObjects = z
  .record(
    z.string(),
    z.object({
      isa: z.string(),
      name: z.string().optional(),
      path: z.string().optional(),
      fileRef: z.string().optional(),
      files: z.array(z.string()).optional(),
      buildSettings: z.record(z.string(), z.unknown()).optional(),
    }),
  )
  .parse(parseXcodeProject(projectText).objects);

function listBuildPhaseFiles(isa: string) {
  const phase = Object.values(projectObjects).find(
    object => object.isa === isa,
  );
  return (phase?.files ?? []).map(
    id => projectObjects[projectObjects[id]?.fileRef ?? '']?.name,
  );
}

/** Runs the Xcode build phase on a project that holds only `files`. */
function runConfigPhase(configuration: string, files: Record<string, string>) {
  const directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, 'ios'));
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), text);
  }
  const {status} = spawnSync('sh', ['ios/scripts/apply-local-config.sh'], {
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      GOOGLE_MAPS_IOS_KEY: 'test-key',
      SRCROOT: path.join(directory, 'ios'),
      TARGET_BUILD_DIR: directory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Hotar.app',
    },
  });
  const firebasePath = path.join(
    directory,
    'Hotar.app/GoogleService-Info.plist',
  );
  return {status, hasFirebaseFile: existsSync(firebasePath)};
}

test('every iOS XML file parses', () => {
  const filePaths = listFiles(
    'ios',
    /\.(plist|xcprivacy|storyboard|xcscheme)$/,
  );
  assert.ok(filePaths.length >= 4);
  filePaths.forEach(parseXml);
});

test('the privacy manifest declares precise location and no tracking', () => {
  const privacy = z
    .object({
      NSPrivacyTracking: z.boolean(),
      NSPrivacyCollectedDataTypes: z.array(z.unknown()),
    })
    .parse(parsePlist(readText('ios/Hotar/PrivacyInfo.xcprivacy')));

  assert.equal(privacy.NSPrivacyTracking, false);
  assert.match(JSON.stringify(privacy), /TypePreciseLocation/);
});

test('the project and its scheme refer only to existing objects', () => {
  const scheme = readText(
    'ios/Hotar.xcodeproj/xcshareddata/xcschemes/Hotar.xcscheme',
  );
  for (const [id] of (projectText + scheme).matchAll(XCODE_ID_PATTERN)) {
    assert.ok(id in projectObjects, id);
  }
});

test("the project's own files exist", () => {
  for (const {isa, path: filePath = ''} of Object.values(projectObjects)) {
    if (
      isa === 'PBXFileReference' &&
      /^(Hotar\/|\.\.\/|Project)/.test(filePath)
    ) {
      assert.ok(existsSync(path.join('ios', filePath)), filePath);
    }
  }
});

test('every Swift file is compiled', () => {
  assert.deepEqual(
    listBuildPhaseFiles('PBXSourcesBuildPhase').sort(),
    listFiles('ios/Hotar', /\.swift$/)
      .map(file => path.basename(file))
      .sort(),
  );
});

test('the fonts, purpose texts and privacy manifest are bundled', () => {
  const fontFiles = Object.values(fonts).map(family => `${family}.ttf`);
  const resources = listBuildPhaseFiles('PBXResourcesBuildPhase');

  assert.deepEqual(info.UIAppFonts, fontFiles);
  for (const name of [
    ...fontFiles,
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]) {
    assert.ok(resources.includes(name), name);
  }
});

test('both configurations have the bundle ID and the version of app.json', () => {
  const identities = Object.values(projectObjects)
    .map(object => object.buildSettings ?? {})
    .filter(settings => settings.PRODUCT_BUNDLE_IDENTIFIER)
    .map(
      settings =>
        `${settings.PRODUCT_BUNDLE_IDENTIFIER} ${settings.MARKETING_VERSION} ${settings.CURRENT_PROJECT_VERSION}`,
    );
  const expected = `ro.hotar.app ${appJson.version} ${appJson.buildNumber}`;

  assert.deepEqual(identities, [expected, expected]);
});

test('every purpose text exists in English and Romanian', () => {
  const keys = [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  assert.ok(keys.includes('NSLocationWhenInUseUsageDescription'));
  for (const language of ['en', 'ro']) {
    const strings = readText(`ios/Hotar/${language}.lproj/InfoPlist.strings`);
    for (const key of keys) {
      assert.match(strings, new RegExp(`^"${key}" = "[^"]+";$`, 'm'));
    }
  }
});

test('the app handles hotar:// links', () => {
  assert.deepEqual(info.CFBundleURLTypes, [{CFBundleURLSchemes: ['hotar']}]);
});

test('App Transport Security is on', () => {
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('a debug build needs no local configuration', () => {
  assert.deepEqual(runConfigPhase('Debug', {}), {
    status: 0,
    hasFirebaseFile: false,
  });
});

test('a release build refuses an HTTP API address', () => {
  const files = {'.env.production': 'API_URL=http://api.example'};
  assert.equal(runConfigPhase('Release', files).status, 1);
});

test('a release build with an HTTPS API address bundles the Firebase file', () => {
  const files = {
    '.env.production': 'API_URL=https://api.example',
    'ios/GoogleService-Info.plist': '',
  };
  assert.deepEqual(runConfigPhase('Release', files), {
    status: 0,
    hasFirebaseFile: true,
  });
});
