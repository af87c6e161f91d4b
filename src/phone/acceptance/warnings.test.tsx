import { screen } from '@testing-library/react-native';
import { PLATFORMS } from '../testing/Hardware';
import { launchDrive } from '../testing/launchApp';

const WARNING = 'Too close. Keep your distance.';
const DEPARTURE_NOTICE = 'The vehicle ahead has moved off.';
const REACH_40_KMH = { durationS: 8, speedKmh: 40 };

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a drive starts with a spoken line and no device error', async () => {
    const app = await launchDrive(platform);
    await app.advanceBy(5_000);
    expect(app.phone.audio.spokenTexts).toContain('Drive started. Please drive safely.');
    expect(console.warn).not.toHaveBeenCalled();
  });

  test('acceptance check 2: a vehicle 8 m ahead at 40 km/h gives a spoken warning and a red border', async () => {
    const app = await launchDrive(platform);
    await app.drive([REACH_40_KMH, { durationS: 3, leadDistanceM: 8 }]);
    expect(app.phone.audio.playedTones).toContain('warning');
    expect(app.phone.audio.spokenTexts).toContain(WARNING);
    expect(screen.getByTestId('warning-border')).toBeTruthy();
  });

  test('a vehicle 25 m ahead at 40 km/h gives no warning', async () => {
    const app = await launchDrive(platform);
    await app.drive([REACH_40_KMH, { durationS: 5, leadDistanceM: 25 }]);
    expect(app.phone.audio.spokenTexts).not.toContain(WARNING);
  });

  test('acceptance check 3: the departure notice plays once when the vehicle ahead moves off', async () => {
    const app = await launchDrive(platform);
    await app.drive([
      { durationS: 8, leadDistanceM: 5 },
      { durationS: 4, leadDistanceM: 17 },
      { durationS: 12, leadDistanceM: 70 },
    ]);
    expect(app.phone.audio.spokenTexts.filter((text) => text === DEPARTURE_NOTICE)).toHaveLength(1);
  });
});

test('a landscape mount warns too', async () => {
  const app = await launchDrive('android', ({ camera }) => (camera.screenOrientation = 'right'));
  await app.drive([REACH_40_KMH, { durationS: 3, leadDistanceM: 8 }]);
  expect(app.phone.audio.spokenTexts).toContain(WARNING);
});

test('warnings resume after another app has taken the camera', async () => {
  const app = await launchDrive('android');
  app.phone.camera.interruptions.emit('unknown');
  await app.drive([REACH_40_KMH, { durationS: 3, leadDistanceM: 8 }]);
  expect(app.phone.audio.spokenTexts).toContain(WARNING);
});
