import { SimulatedDrive } from '../../dev/simulation/SimulatedDrive';
import { getDistanceM } from '../analysis/location/geodesy';
import { KMH_PER_MPS } from '../analysis/units';
import facilities from '../content/data/facilities.json';
import type { Coordinates } from '../devices/LocationProvider';
import { createTestServices } from '../testing/createTestServices';

const SHIZUOKA = { lat: 34.9756, lon: 138.3828 };
const FACILITY = facilities[0]!;

async function launchAt({ lat, lon }: Coordinates, speedKmh = 0) {
  const services = createTestServices({ settings: { calibration: { horizonY: 0.5, bonnetY: 1 } } });
  services.start();
  const car = new SimulatedDrive(services.devices, {
    position: { lat, lon },
    speedMps: speedKmh / KMH_PER_MPS,
    noiseScale: 0,
  });
  await services.devices.clock.advanceBy(5000);
  return { ...services, car };
}

test('the region is resolved from the first fixes', async () => {
  const { locationMonitor } = await launchAt(SHIZUOKA);
  expect(locationMonitor.store.getState().region?.code).toBe('JP-22');
});

test('the slogan is spoken once for each launch', async () => {
  const { devices, slogans } = await launchAt(SHIZUOKA);
  slogans.speakOnceRegionIsKnown()();
  slogans.speakOnceRegionIsKnown();
  await devices.clock.advanceBy(10_000);
  expect(devices.speaker.utterances).toMatchObject([{ language: 'ja' }]);
});

test.each([
  [4, false],
  [6, true],
])('at %i km/h isLocked is %s', async (speedKmh, expected) => {
  const { locationMonitor } = await launchAt(SHIZUOKA, speedKmh);
  expect(locationMonitor.store.getState().isLocked).toBe(expected);
});

test('a facility is offered while parked at it', async () => {
  const { locationMonitor } = await launchAt(FACILITY);
  expect(locationMonitor.store.getState().nearbyFacility?.facility.id).toBe(FACILITY.id);
});

test('a facility is not offered while moving', async () => {
  const { locationMonitor } = await launchAt(FACILITY, 30);
  expect(locationMonitor.store.getState().nearbyFacility).toBeNull();
});

test('a dismissed facility is not offered again', async () => {
  const { devices, locationMonitor } = await launchAt(FACILITY);
  locationMonitor.dismissFacility();
  await devices.clock.advanceBy(5000);
  expect(locationMonitor.store.getState().nearbyFacility).toBeNull();
});

test('location is released in the background', async () => {
  const { devices } = await launchAt(SHIZUOKA);
  devices.status.isInForeground.set(false);
  await devices.clock.advanceBy(0);
  expect(devices.location.listenerCount).toBe(0);
});

test('a drive is the only user of location while it runs', async () => {
  const { devices, drive } = await launchAt(SHIZUOKA);
  await drive.requestStart();
  await devices.clock.advanceBy(0);
  expect(devices.location.listenerCount).toBe(1);
});

test('after a drive that ends without a fix, the position is the last one of the drive', async () => {
  const { car, devices, drive, locationMonitor } = await launchAt(SHIZUOKA, 72);
  await drive.requestStart();
  await devices.clock.advanceBy(20_000);
  car.hasFixes = false;
  await Promise.all([drive.store.getState().session!.stop(), devices.clock.advanceBy(2000)]);
  expect(getDistanceM(locationMonitor.store.getState().position!, SHIZUOKA)).toBeGreaterThan(450);
});

describe('a drive that ends without a fix', () => {
  async function endDriveWithoutFix(speedKmh: number) {
    const services = createTestServices({ settings: { calibration: { horizonY: 0.5, bonnetY: 1 } } });
    services.start();
    const car = new SimulatedDrive(services.devices);
    await services.drive.requestStart();
    await car.run([{ durationS: 3 }, { durationS: 10, speedKmh }]);
    car.hasFixes = false;
    await car.run([{ durationS: 10 }]);
    void services.drive.store.getState().session?.stop();
    return services;
  }

  test.each([
    { speedKmh: 60, waitS: 29, expected: true },
    { speedKmh: 60, waitS: 32, expected: false },
    { speedKmh: 0, waitS: 2, expected: false },
  ])('at $speedKmh km/h has isLocked $expected after $waitS s', async ({ speedKmh, waitS, expected }) => {
    const { devices, locationMonitor } = await endDriveWithoutFix(speedKmh);
    await devices.clock.advanceBy(waitS * 1000);
    expect(locationMonitor.store.getState().isLocked).toBe(expected);
  });
});
