import { execFileSync } from 'node:child_process';

export interface LinkedLibrary {
  packageName: string;
  /** The library's Gradle project; absent on iOS. */
  sourceDirectory?: string;
}

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { encoding: 'utf8' })) as Result;
}

/** What the two commands that Gradle and CocoaPods run would link. */
export function listLinkedLibraries(platform: 'android' | 'ios'): LinkedLibrary[] {
  const { modules } = runAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects }) => ({
      packageName,
      sourceDirectory: projects?.[0]?.sourceDir,
    })),
    ...Object.entries(dependencies).map(([packageName, { platforms }]) => ({
      packageName,
      sourceDirectory: platforms.android?.sourceDir,
    })),
  ];
}

/** The direct dependencies that contain native code, and the local module. */
export function listNativePackages(dependencies: Record<string, string>): string[] {
  const isNative = (name: string): boolean =>
    /^(expo|@mhpdev\/|react-native-)/.test(name) && name !== 'react-native-tab-view';
  return [...Object.keys(dependencies).filter(isNative), 'device-status'];
}
