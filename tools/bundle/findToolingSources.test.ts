import { findToolingSources } from './findToolingSources';

test.each([
  'dev/fakes/VirtualClock.ts',
  'tools/replay/main.ts',
  'e2e/drive.spec.ts',
  'src/phone/testing/launchApp.tsx',
  'src/App.test.tsx',
])('%s does not belong in a release', (source) => {
  expect(findToolingSources([source])).toEqual([source]);
});

test.each(['index.ts', 'src/devices/Clock.ts', 'node_modules/library/testing/index.js'])(
  '%s belongs in a release',
  (source) => {
    expect(findToolingSources([source])).toEqual([]);
  },
);
