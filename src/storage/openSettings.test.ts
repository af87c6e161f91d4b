import { DEFAULT_SETTINGS } from './settingsSchema';
import { createDisk, openDisk } from './testing/Disk';

function storeSettingsThenEdit(edit: (text: string) => string) {
  const disk = createDisk();
  openDisk(disk).updateSettings({
    insurerPhone: '0120-000-000',
    followSensitivity: 'high',
    safetyAccepted: true,
  });
  disk.keyValues.set('settings', edit(disk.keyValues.get('settings')!));
  return disk;
}

test('a fresh install has the default settings', () => {
  expect(openDisk(createDisk()).settings.getState()).toEqual(DEFAULT_SETTINGS);
});

test('updates survive a relaunch', () => {
  const disk = createDisk();
  const storage = openDisk(disk);
  storage.updateSettings({ dimAfterMin: null });
  storage.updateSettings({ insurerPhone: 'two\nlines' });
  expect(openDisk(disk).settings.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    dimAfterMin: null,
    insurerPhone: 'two\nlines',
  });
});

test('an update that cannot be written throws and changes nothing', () => {
  const disk = createDisk();
  const storage = openDisk(disk);
  disk.keyValues.writeError = new Error('Disk full.');
  expect(() => storage.updateSettings({ alertsOn: false })).toThrow('Disk full.');
  expect(storage.settings.getState().alertsOn).toBe(true);
});

test.each([
  { impactThresholdG: 0.5 },
  { alertsOn: undefined },
  { calibration: { horizonY: 0.5, bonnetY: Infinity } },
])('the invalid update %o is refused', (patch) => {
  const storage = openDisk(createDisk());
  expect(() => storage.updateSettings(patch)).toThrow();
  expect(storage.settings.getState()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['an invalid value', (text: string) => text.replace('"high"', '"extreme"')],
  ['broken JSON', (text: string) => text.replace('"high"}', '"hi')],
])('%s resets only its own field', (_name, edit) => {
  expect(openDisk(storeSettingsThenEdit(edit)).settings.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    insurerPhone: '0120-000-000',
    safetyAccepted: true,
  });
});

test('a damaged field is reported, and kept through later updates', () => {
  const disk = storeSettingsThenEdit((text) => text.replace('"high"', '"extreme"'));
  const storage = openDisk(disk);
  storage.updateSettings({ alertsOn: false });
  expect(storage.problems.list()).toMatchObject([{ type: 'damaged', location: 'settings' }]);
  expect(disk.keyValues.get('settings')).toContain('extreme');
});
