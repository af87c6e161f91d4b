import { screen } from '@testing-library/react-native';
import { getDistanceM } from '../../analysis/location/geodesy';
import { launchDrive } from '../testing/launchApp';

/** From 90 km/h at 0.5 g, and gently back. */
const HARD_BRAKE = [
  { durationS: 2, speedKmh: 54 },
  { durationS: 5, speedKmh: 90 },
];

/** Ends on the trip's detail screen. */
async function launchTripWithClip() {
  const app = await launchDrive('ios');
  await app.drive([{ durationS: 6, speedKmh: 36 }, { durationS: 12 }]);
  await app.press(/^Record/);
  await app.advanceBy(11_000);
  await app.stopDrive();
  await app.press('View details');
  return app;
}

/** The clip player draws the vehicle last, on top. */
function getVehiclePosition() {
  const { latitude, longitude } = screen.getAllByTestId('map-marker').at(-1)!.props.coordinate;
  return { lat: latitude, lon: longitude };
}

test('acceptance check 6: a trip of 0.8 km is too short for a diagnosis', async () => {
  const app = await launchDrive('android');
  await app.drive([{ durationS: 10, speedKmh: 72 }, { durationS: 29.5 }]);
  await app.stopDrive();

  expect(screen.getByText('Trip too short for diagnosis')).toBeTruthy();
  expect(app.readLatestTrip()).toMatchObject({ distanceM: expect.closeTo(800, -2), diagnosisId: null });
});

test('acceptance check 7: 5 km with 2 hard brakes scores 80 for braking and pins both on the map', async () => {
  const app = await launchDrive('android');
  const cruise = { durationS: 58.5 };
  await app.drive([{ durationS: 12.5, speedKmh: 90 }, cruise, ...HARD_BRAKE, cruise, ...HARD_BRAKE, cruise]);
  await app.stopDrive();

  expect(screen.getByLabelText('Braking, 80')).toBeTruthy();
  const pinLabels = screen.getAllByTestId('map-marker').map((marker) => marker.props.accessibilityLabel);
  expect(pinLabels.filter((label) => label?.includes('Hard braking'))).toHaveLength(2);
});

test('acceptance check 9: a saved clip plays silently while the map marker moves', async () => {
  const app = await launchTripWithClip();
  await app.press(/Manual clip/);
  const startPosition = getVehiclePosition();
  await app.advanceBy(5_000);

  expect(app.phone.views.players.at(-1)).toMatchObject({
    muted: true,
    currentTime: expect.closeTo(5.5, -0.3),
  });
  expect(getDistanceM(startPosition, getVehiclePosition())).toBeCloseTo(50, -1);
});

test('acceptance check 12: deleting a trip removes it, its clips and their files', async () => {
  const app = await launchTripWithClip();
  const tripId = app.readLatestTrip().id;
  await app.press('Delete trip');
  expect(app.readStorage().clips.listAll()).toHaveLength(1);
  await app.press('Delete');

  expect(app.readStorage().trips.getRecord(tripId)).toBeNull();
  expect(app.readStorage().clips.listAll()).toEqual([]);
  expect(app.phone.hardware.files.getFilePaths()).toEqual([]);
});
