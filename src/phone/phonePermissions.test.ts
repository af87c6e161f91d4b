import { Linking } from 'react-native';
import { PLATFORMS } from './testing/Hardware';
import { startPhone } from './testing/startPhone';

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each(['location', 'camera'] as const)('%s is undetermined until it is granted', async (name) => {
    const { permissions } = startPhone(platform).devices;
    expect(await permissions.check(name)).toBe('undetermined');
    expect(await permissions.request(name)).toBe('granted');
  });

  test('refused location is denied', async () => {
    const { devices } = startPhone(platform, ({ permissions }) => permissions.refuseLocation());
    expect(await devices.permissions.request('location')).toBe('denied');
  });

  test('location without precision is approximate', async () => {
    const { devices } = startPhone(platform, ({ permissions, sensors }) => {
      permissions.answers['android.permission.ACCESS_FINE_LOCATION'] = 'denied';
      sensors.iosAccuracy = 'reduced';
    });
    expect(await devices.permissions.request('location')).toBe('approximate');
  });
});

test('a first refusal on Android is denied, and can be asked again later', async () => {
  const { phone, devices } = startPhone('android');
  phone.permissions.answers['android.permission.CAMERA'] = 'denied';
  expect(await devices.permissions.request('camera')).toBe('denied');
  expect(await devices.permissions.check('camera')).toBe('undetermined');
});

test.each([
  ['android', []],
  ['ios', ['ios.permission.MOTION']],
] as const)('on %s motion prompts for %j', async (platform, prompts) => {
  const { phone, devices } = startPhone(platform);
  expect(await devices.permissions.request('motion')).toBe('granted');
  expect(phone.permissions.promptedPermissions).toEqual(prompts);
});

test('Android opens the page with the location switch', async () => {
  await startPhone('android').devices.permissions.openSettings('locationServices');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('iOS opens the app’s settings instead of the location switch', async () => {
  await startPhone('ios').devices.permissions.openSettings('locationServices');
  expect(Linking.openSettings).toHaveBeenCalled();
});
