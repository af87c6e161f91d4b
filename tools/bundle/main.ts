import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../common/runCommand';
import { findToolingSources } from './findToolingSources';

const OUTPUT_DIRECTORY = 'build/bundle';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The compiler that React Native's own build scripts use. */
function resolveHermesc(): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (!binaryPath) throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return path.join(path.dirname(packagePath), 'hermesc', binaryPath);
}

/** Runs the command of the native release builds. */
function exportBundle(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.ts',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.dirname(bundlePath),
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...flags], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readSourcePaths(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  // Expo writes paths from the project root, with a leading separator.
  const sourcePaths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  if (!sourcePaths.includes('index.ts')) throw new Error(`${bundlePath}.map does not list index.ts`);
  return sourcePaths;
}

function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.js');
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'index.hbc');
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  exportBundle(platform, bundlePath);

  const sourcePaths = readSourcePaths(bundlePath);
  const toolingSources = findToolingSources(sourcePaths);
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev tooling or tests: ${toolingSources.join(', ')}`);
  }

  execFileSync(resolveHermesc(), ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(1)} MB of bytecode from ${sourcePaths.length} sources`);
}

runCommand(() => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const platform of ['android', 'ios']) buildBundle(platform);
});
