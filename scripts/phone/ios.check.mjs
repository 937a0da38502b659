import assert from 'node:assert/strict';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { readText, run, scratchFolder } from './tools.mjs';

const USAGE_TEXTS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readPlist = (path) => plist.parse(readText(`ios/${path}`));
const info = readPlist('Renovasi/Info.plist');
const { objects } = xcode.project('ios/Renovasi.xcodeproj/project.pbxproj').parseSync()
  .hash.project;
const objectsOf = (kind) => Object.values(objects[kind]).filter(({ isa }) => isa === kind);

function usageTextsIn(language) {
  const lines = readText(`ios/Renovasi/${language}.lproj/InfoPlist.strings`).matchAll(
    /^"(\w+)" = "(.+)";$/gm,
  );
  return Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
}

test('iOS explains each permission in both languages', () => {
  const [english, indonesian] = ['en', 'id'].map(usageTextsIn);
  for (const key of USAGE_TEXTS) {
    assert.ok(info[key], `${key} is missing`);
    assert.equal(english[key], info[key]);
    assert.ok(indonesian[key] && indonesian[key] !== english[key], `${key} is not translated`);
  }
});

test('iOS has the entries that the libraries need', () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['renovasi']);
  assert.deepEqual(info.UIBackgroundModes, ['fetch', 'remote-notification']);
  assert.deepEqual(info.UIAppFonts, ['MaterialDesignIcons.ttf']);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(readPlist('Renovasi/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  assert.match(readText('ios/Podfile'), /^use_frameworks! :linkage => :dynamic$/m);
  assert.match(readText('ios/Podfile'), /^setup_permissions\(\['Camera'\]\)$/m);
});

test('both iOS configurations have our identifier, version and push entitlement', () => {
  const configurations = objectsOf('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings)
    .filter((settings) => settings.INFOPLIST_FILE);
  assert.equal(configurations.length, 2);
  for (const settings of configurations) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER.replaceAll('"', ''), 'id.renovasi.app');
    assert.equal(settings.MARKETING_VERSION, JSON.parse(readText('package.json')).version);
    assert.ok(readPlist(settings.CODE_SIGN_ENTITLEMENTS)['aps-environment']);
  }
});

test('the Xcode project lists no file that a fresh clone lacks', () => {
  const paths = objectsOf('PBXFileReference').map(({ path }) => path.replaceAll('"', ''));
  assert.ok(paths.includes('Renovasi/id.lproj/InfoPlist.strings'));
  assert.ok(!paths.some((path) => path.includes('GoogleService-Info')));
  const missing = paths.filter(
    (path) => path.startsWith('Renovasi/') && !existsSync(`ios/${path}`),
  );
  assert.deepEqual(missing, []);
});

test('the App Store icon is 1024 pixels square and opaque', async () => {
  const icon = sharp('ios/Renovasi/Images.xcassets/AppIcon.appiconset/icon.png');
  const { width, height, hasAlpha } = await icon.metadata();
  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
});

test('the settings phase needs HTTPS for a release, and bundles Firebase if it is there', async (t) => {
  const root = scratchFolder(t);
  for (const folder of ['Renovasi', 'App']) mkdirSync(`${root}/${folder}`);
  const build = (configuration, serverUrl) =>
    run('ios/apply-settings.sh', [], {
      SRCROOT: root,
      TARGET_BUILD_DIR: root,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'App',
      CONFIGURATION: configuration,
      RENOVASI_SERVER_URL: serverUrl,
    });

  await build('Debug', '');
  await assert.rejects(build('Release', 'http://renovasi.example'), /RENOVASI_SERVER_URL/);
  writeFileSync(`${root}/Renovasi/GoogleService-Info.plist`, '');
  await build('Release', 'https://renovasi.example');
  assert.ok(existsSync(`${root}/App/GoogleService-Info.plist`));
});

test('the privacy manifest names all that is kept, the refund account included', () => {
  const kinds = readPlist('Renovasi/PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes.map(
    (entry) => entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
  );
  assert.deepEqual(kinds.sort(), [
    'CustomerSupport',
    'DeviceID',
    'EmailsOrTextMessages',
    'Name',
    'OtherUserContent',
    'PaymentInfo',
    'PhoneNumber',
    'PhotosorVideos',
    'PhysicalAddress',
    'PreciseLocation',
    'PurchaseHistory',
    'UserID',
  ]);
});
