import { screen } from '@testing-library/react-native';
import { permissionMessages } from '../../i18n/messages/permissionMessages';
import { PLATFORMS } from '../testing/Hardware';
import { launchApp } from '../testing/launchApp';

test('a first launch on iOS asks for location, camera and motion in turn', async () => {
  const app = await launchApp('ios');
  await app.completeFirstLaunch();
  expect(app.phone.permissions.promptedPermissions).toEqual([
    'ios.permission.LOCATION_WHEN_IN_USE',
    'ios.permission.CAMERA',
    'ios.permission.MOTION',
  ]);
});

test.each(PLATFORMS)(
  'acceptance check 1: with location refused on %s, Start drive explains why and creates no trip',
  async (platform) => {
    const app = await launchApp(platform, ({ permissions }) => permissions.refuseLocation());
    await app.completeFirstLaunch();
    await app.press(/^Start drive/);
    expect(screen.getByText(permissionMessages.en.problems.locationDenied.title)).toBeTruthy();
    expect(app.readStorage().getUsage().tripCount).toBe(0);
    expect(app.readStorage().trips.getUnfinishedIds()).toEqual([]);
  },
);
