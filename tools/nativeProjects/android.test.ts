import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { listLinkedLibraries, listNativePackages, type LinkedLibrary } from './testing/autolinking';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const MAIN_DIRECTORY = 'android/app/src/main';
const readText = (filePath: string) => readFileSync(filePath, 'utf8');

let libraries: LinkedLibrary[];
let manifest: Manifest;

async function readManifest(filePath: string) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest;
}

function listPermissions(source: Manifest, isRemoved = false) {
  return (source['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

async function listLibraryPermissions() {
  const filePaths = libraries.map((library) => `${library.sourceDirectory}/src/main/AndroidManifest.xml`);
  const manifests = await Promise.all(filePaths.filter(existsSync).map(readManifest));
  return manifests.flatMap((library) => listPermissions(library));
}

beforeAll(async () => {
  libraries = listLinkedLibraries('android');
  manifest = await readManifest(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
});

test('every native library is autolinked', () => {
  const linkedNames = libraries.map((library) => library.packageName);
  expect(linkedNames).toEqual(expect.arrayContaining(listNativePackages(packageJson.dependencies)));
});

test('merged with the libraries’ manifests, the app has exactly these permissions', async () => {
  const merged = new Set([...listPermissions(manifest), ...(await listLibraryPermissions())]);
  for (const permission of listPermissions(manifest, true)) merged.delete(permission);
  expect([...merged].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the phone permission that LiteRT can imply is removed', () => {
  expect(listPermissions(manifest, true)).toContain('READ_PHONE_STATE');
});

test('GPS is a required feature', () => {
  const gps = { 'android:name': 'android.hardware.location.gps', 'android:required': 'true' };
  expect(manifest['uses-feature']).toContainEqual({ $: gps });
});

test('nothing is backed up', () => {
  expect(manifest.application?.[0]?.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['"tel"', '"https"', 'TTS_SERVICE'])('apps that handle %s are visible', (target) => {
  expect(JSON.stringify(manifest.queries)).toContain(target);
});

test('the Maps key comes from outside the repository', () => {
  expect(manifest.application?.[0]?.['meta-data']).toEqual([
    { $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': '${googleMapsApiKey}' } },
  ]);
});

test('every resource that the XML files refer to exists', () => {
  const filePaths = readdirSync(MAIN_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const xml = filePaths
    .filter((filePath) => filePath.endsWith('.xml'))
    .map((filePath) => readText(path.join(MAIN_DIRECTORY, filePath)))
    .join('');
  const names = [...xml.matchAll(/@(?:color|drawable|mipmap|string|style|xml)\/(\w+)/g)].map(
    (match) => match[1]!,
  );
  const isDefined = (name: string) =>
    // AppCompat defines the abc_ resources.
    name.startsWith('abc_') ||
    xml.includes(`name="${name}"`) ||
    filePaths.some((filePath) => path.parse(filePath).name === name);
  expect(names.filter((name) => !isDefined(name))).toEqual([]);
});

test.each([
  ['values', 'Safe Driving Assistant'],
  ['values-ja', '安全運転アシスト'],
])('%s names the app %s', (directory, name) => {
  expect(readText(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`)).toContain(`"app_name">${name}<`);
});

test('the version is the package’s', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${packageJson.version}"`);
});
