import { startPhone } from './testing/startPhone';

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja'], 'ja'],
  [['fr'], 'en'],
])('the preferred languages %j give %s', (languageCodes, language) => {
  const { devices } = startPhone('ios', ({ system }) => (system.languageCodes = languageCodes));
  expect(devices.language).toBe(language);
});

test('files and records are inside the directory that is excluded from backup', () => {
  const { phone, devices } = startPhone('ios');
  devices.files.append('route', new Uint8Array());
  expect(phone.system.deviceStatus.excludeFromBackup).toHaveBeenCalledWith('file:///App%20Data/private');
  expect(phone.hardware.files.getFilePaths()).toEqual(['App Data/private/files/route']);
  expect(phone.system.createMMKV.mock.calls[0]?.[0].path).toBe('/App Data/private/records');
});

test('the key-value store keeps a value until it is deleted', () => {
  const { keyValues } = startPhone('android').devices;
  keyValues.set('settings', '{}');
  expect([keyValues.get('settings'), keyValues.getKeys()]).toEqual(['{}', ['settings']]);
  keyValues.delete('settings');
  expect(keyValues.get('settings')).toBeNull();
});

test('creating the devices starts neither the camera nor the detector', () => {
  const { phone } = startPhone('android');
  expect(phone.camera.VisionCamera.createFrameOutput).not.toHaveBeenCalled();
  expect(phone.detector.loadTensorflowModel).not.toHaveBeenCalled();
});

test('a cancelled timer does not fire', async () => {
  const { devices, advanceBy } = startPhone('android');
  const callback = jest.fn();
  devices.clock.setTimer(100, () => callback('kept'));
  devices.clock.setTimer(100, () => callback('cancelled'))();
  await advanceBy(100);
  expect(callback.mock.calls).toEqual([['kept']]);
});

test('diagnostics lists the voices of one language', async () => {
  expect(await startPhone('ios').devices.diagnostics.getVoiceNames('ja')).toEqual(['Kyoko']);
});
