import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readText } from './tools.mjs';

const MAIN = 'android/app/src/main';
const LISTS = ['uses-permission', 'meta-data', 'intent-filter', 'category', 'string', 'exclude'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => LISTS.includes(tag),
});

function readXml(path) {
  const text = readText(`${MAIN}/${path}`);
  assert.equal(XMLValidator.validate(text), true, `${path} is not well formed`);
  return parser.parse(text);
}

const namesOf = (elements) => elements.map(({ name }) => name);
const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;
const metaData = (name) => application['meta-data'].find((entry) => entry.name === name);

test('Android asks for what the libraries need, and not for the camera', () => {
  assert.deepEqual(namesOf(manifest['uses-permission']).sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

test("Android has the package's version", () => {
  const { version } = JSON.parse(readText('package.json'));
  assert.equal(/versionName "(.+)"/.exec(readText('android/app/build.gradle'))[1], version);
});

test('Android keeps app data out of backups and transfers', () => {
  assert.equal(application.allowBackup, 'false');
  const rules = readXml(`res/${application.dataExtractionRules.slice(1)}.xml`);
  for (const kind of ['cloud-backup', 'device-transfer']) {
    const domains = rules['data-extraction-rules'][kind].exclude.map(({ domain }) => domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  }
});

test('cleartext and the Maps key are left to the build', () => {
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
  assert.equal(metaData('com.google.android.geo.API_KEY').value, '${mapsKey}');
});

test('renovasi:// links open the one activity, which resizes for the keyboard', () => {
  const { activity } = application;
  const filter = activity['intent-filter'].find(({ data }) => data?.scheme === 'renovasi');
  assert.equal(filter.action.name, 'android.intent.action.VIEW');
  assert.deepEqual(namesOf(filter.category), [
    'android.intent.category.DEFAULT',
    'android.intent.category.BROWSABLE',
  ]);
  assert.equal(activity.launchMode, 'singleTask');
  assert.equal(activity.windowSoftInputMode, 'adjustResize');
});

test('pushes have an icon, and default to the channel that the app creates', () => {
  assert.ok(metaData('com.google.firebase.messaging.default_notification_icon'));
  const firebase = JSON.parse(readText('firebase.json'))['react-native'];
  const source = readText(`${MAIN}/java/id/renovasi/app/MainApplication.kt`);
  const channel = firebase.messaging_android_notification_channel_id;
  assert.ok(source.includes(`NotificationChannel("${channel}"`));
});

test('every resource file parses, and every picture and rule file that is named exists', () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true });
  const documents = files
    .filter((path) => path.endsWith('.xml'))
    .map((path) => readXml(`res/${path}`));
  const references = JSON.stringify([manifest, documents]).matchAll(
    /@(mipmap|drawable|xml)\/(\w+)/g,
  );
  for (const [reference, type, name] of references) {
    // AppCompat supplies the abc_ pictures.
    if (name.startsWith('abc_')) continue;
    const isFile = (path) => path.startsWith(type) && basename(path).startsWith(`${name}.`);
    assert.ok(files.some(isFile), `${reference} is missing`);
  }
});

test('Android has each text in both languages', () => {
  const textsIn = (folder) =>
    namesOf(
      readXml(`res/${folder}/strings.xml`).resources.string.filter((text) => !text.translatable),
    );
  assert.deepEqual(textsIn('values-in'), textsIn('values'));
});

test("async-storage is given a KSP of our Kotlin's series, under the name that it reads", () => {
  const library = readText(
    'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
  );
  assert.match(library, /getConfigValueOrDefault\("kspVersion"\)/);
  assert.match(library, /rootProject\.hasProperty\("AsyncStorage_\$name"\)/);
  const kotlin = readText('android/build.gradle').match(/kotlinVersion = "(\d+\.\d+)\./)[1];
  const ksp = readText('android/gradle.properties').match(/^AsyncStorage_kspVersion=(\d+\.\d+)\./m);
  assert.equal(ksp?.[1], kotlin);
});
