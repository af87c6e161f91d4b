import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { listLinkedLibraries, listNativePackages } from './testing/autolinking';

const APP_DIRECTORY = 'ios/SafeDrivingAssistant';
const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const info = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`)) as Record<string, unknown>;
const purposeKeys = Object.keys(info).filter((key) => key.includes('UsageDescription'));

interface ProjectItem {
  path?: string;
  sourceTree?: string;
  children?: { value: string }[];
}

function readLocalizedStrings(language: string) {
  const text = readText(`${APP_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries([...text.matchAll(/^"(\w+)" = "(.+)";$/gm)].map((match) => [match[1], match[2]]));
}

function listProjectFiles() {
  const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
  const { PBXGroup, PBXVariantGroup, PBXFileReference } = project.hash.project.objects;
  const items: Record<string, ProjectItem> = { ...PBXGroup, ...PBXVariantGroup, ...PBXFileReference };
  const listFiles = (id: string, directory: string): string[] => {
    const item = items[id]!;
    if (item.sourceTree !== '"<group>"') return [];
    const itemPath = path.posix.join(directory, item.path?.replaceAll('"', '') ?? '');
    return item.children?.flatMap((child) => listFiles(child.value, itemPath)) ?? [itemPath];
  };
  return listFiles(project.getFirstProject().firstProject.mainGroup, 'ios');
}

function findSwiftErrors(source: string) {
  return parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => node.text());
}

beforeAll(() => registerDynamicLanguage({ swift }));

test('every native library is autolinked', () => {
  const linkedNames = listLinkedLibraries('ios').map((library) => library.packageName);
  expect(linkedNames).toEqual(expect.arrayContaining(listNativePackages(packageJson.dependencies)));
});

test('Info.plist has exactly these purpose strings', () => {
  expect(purposeKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the Podfile compiles exactly these permission handlers', () => {
  const handlers = "setup_permissions(['Camera', 'LocationWhenInUse', 'Motion'])";
  expect(readText('ios/Podfile')).toContain(handlers);
});

test.each(['en', 'ja'])('the name and every purpose string are localised in %s', (language) => {
  expect(Object.keys(readLocalizedStrings(language))).toEqual(['CFBundleDisplayName', ...purposeKeys]);
});

test('the English strings are those of Info.plist', () => {
  expect(info).toMatchObject(readLocalizedStrings('en'));
});

test('GPS is a required capability', () => {
  expect(info.UIRequiredDeviceCapabilities).toContain('gps');
});

test('the app has no background mode', () => {
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('the scene delegate that Info.plist names exists in Expo', () => {
  const className = /"UISceneDelegateClassName":"(\w+)"/.exec(JSON.stringify(info))?.[1];
  expect(readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
    `@objc(${className})`,
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('every file that the Xcode project refers to exists', () => {
  const filePaths = listProjectFiles();
  expect(filePaths).toContain(`${APP_DIRECTORY}/Supporting/ja.lproj/InfoPlist.strings`);
  expect(filePaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
});

test('the version is the package’s', () => {
  expect(readText(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
    `MARKETING_VERSION = ${packageJson.version};`,
  );
});

test.each([`${APP_DIRECTORY}/AppDelegate.swift`, 'modules/device-status/ios/DeviceStatusModule.swift'])(
  '%s parses as Swift',
  (filePath) => {
    expect(findSwiftErrors(readText(filePath))).toEqual([]);
  },
);

test('the Swift parser reports broken syntax', () => {
  expect(findSwiftErrors('func read( { let = }')).not.toEqual([]);
});
