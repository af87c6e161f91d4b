import { VEHICLE_SIZES } from '../../../dev/simulation/scene/SceneVehicle';
import { getMedian } from '../statistics';
import { placeCar, placeRow } from './testing/placeVehicles';
import { LANDSCAPE, LEARNT_CALIBRATION, simulateTraffic, type Traffic } from './testing/simulateTraffic';

/** The median error over the last 2 s; infinite without a lead. */
function measureError(distanceM: number, traffic: Partial<Traffic>): number {
  const placeVehicles = () => [placeCar(distanceM)];
  const { observations } = simulateTraffic({ speedKmh: 50, durationS: 10, placeVehicles, ...traffic });
  const startMs = observations.at(-1)!.timestampMs - 2000;
  const recent = observations.filter(({ timestampMs }) => timestampMs > startMs);
  return getMedian(recent.map(({ lead }) => Math.abs((lead?.distanceM ?? Infinity) / distanceM - 1)));
}

describe('distance', () => {
  test.each([3, 8, 20, 60])('is within 4%% for a car at %d m', (distanceM) => {
    expect(measureError(distanceM, {})).toBeLessThan(0.04);
  });

  test.each(['kei', 'truck', 'motorcycle'] as const)('is within 5%% for a %s at 15 m', (type) => {
    expect(
      measureError(15, { placeVehicles: () => [placeCar(15, { size: VEHICLE_SIZES[type] })] }),
    ).toBeLessThan(0.05);
  });

  test('is within 10% for a truck that the detector calls a car', () => {
    const size = { ...VEHICLE_SIZES.truck, vehicleClass: 'car' as const };
    expect(measureError(15, { placeVehicles: () => [placeCar(15, { size })] })).toBeLessThan(0.1);
  });

  test.each(['truck', 'car'] as const)(
    'is within 15%% for a box lorry that the detector calls a %s, without a calibration',
    (vehicleClass) => {
      const size = { ...VEHICLE_SIZES.truck, vehicleClass };
      const placeVehicles = () => [placeCar(20, { size })];
      expect(measureError(20, { calibration: null, hasMotion: false, placeVehicles })).toBeLessThan(0.15);
    },
  );

  test("is within 5% for a kei van that has a lorry's shape but not its height, without a calibration", () => {
    const size = { ...VEHICLE_SIZES.kei, heightM: 1.95 };
    const placeVehicles = () => [placeCar(15, { size })];
    expect(measureError(15, { calibration: null, hasMotion: false, placeVehicles })).toBeLessThan(0.05);
  });

  test('is within 15% for a motorcycle that the detector calls a car, without a calibration', () => {
    const size = { ...VEHICLE_SIZES.motorcycle, vehicleClass: 'car' as const };
    expect(
      measureError(12, {
        calibration: null,
        hasMotion: false,
        placeVehicles: () => [placeCar(12, { size })],
      }),
    ).toBeLessThan(0.15);
  });

  test('is within 4% for a car that shows its side', () => {
    expect(measureError(8, { placeVehicles: () => [placeCar(8, { leftM: 1.2 })] })).toBeLessThan(0.04);
  });

  test('is within 4% when the bonnet hides the lower part of the box', () => {
    const bonnetY = 0.6;
    const editFrame: Traffic['editFrame'] = ({ detections }) =>
      detections.forEach(({ box }) => (box.bottom = Math.min(box.bottom, bonnetY)));
    expect(measureError(7.5, { calibration: { ...LEARNT_CALIBRATION, bonnetY }, editFrame })).toBeLessThan(
      0.04,
    );
  });

  test('is within 6% on a hill that lifts the lead by 1.5°', () => {
    expect(measureError(30, { scene: { horizonY: 0.48 }, durationS: 4 })).toBeLessThan(0.06);
  });
});

describe('the lead', () => {
  test('survives being hidden for 0.6 s', () => {
    const placeVehicles = ({ timeS }) => (timeS > 3 && timeS < 3.6 ? [] : [placeCar(25)]);
    const { observations } = simulateTraffic({ speedKmh: 50, durationS: 5, placeVehicles });
    expect(observations.filter(({ timestampMs, lead }) => timestampMs > 1000 && !lead)).toEqual([]);
  });

  test('is dropped about a second after it was last seen', () => {
    const placeVehicles = ({ timeS }) => (timeS < 3 ? [placeCar(25)] : []);
    expect(
      simulateTraffic({ speedKmh: 50, durationS: 4.2, placeVehicles }).observations.at(-1)?.lead,
    ).toBeNull();
  });

  test('is not the flank of a lorry beside us', () => {
    const editFrame: Traffic['editFrame'] = ({ detections }) =>
      detections.push({
        box: { left: 0.35, top: 0.05, right: 0.95, bottom: 0.95 },
        vehicleClass: 'truck',
        confidence: 0.6,
      });
    expect(measureError(5, { geometry: LANDSCAPE, speedKmh: 0, editFrame })).toBeLessThan(0.04);
  });

  test('passes to the next car when it cuts out', () => {
    const placeVehicles = ({ timeS }) => [placeCar(20, { leftM: Math.min(3.3, timeS) }), placeCar(45)];
    expect(measureError(45, { placeVehicles, durationS: 6 })).toBeLessThan(0.04);
  });
});

describe('calibration', () => {
  const driveInTown = (traffic: Partial<Traffic>) =>
    simulateTraffic({
      geometry: LANDSCAPE,
      speedKmh: 40,
      durationS: 60,
      placeVehicles: ({ travelledM }) => [placeCar(22), ...placeRow(travelledM, 35, 2.6)],
      ...traffic,
    }).calibration;

  test('learns the horizon without a mount check', () => {
    expect(
      driveInTown({ calibration: null, hasMotion: false, scene: { horizonY: 0.42 } }).horizonY,
    ).toBeCloseTo(0.42, 1.8);
  });

  test('learns the heading of a phone that is turned by 5°', () => {
    expect(driveInTown({ calibration: null, scene: { headingX: 0.566 } }).headingX).toBeCloseTo(0.566, 1.8);
  });

  test('learns the height of a phone in a van within five minutes', () => {
    expect(
      driveInTown({ calibration: null, durationS: 300, scene: { cameraHeightM: 1.6 } }).cameraHeightM,
    ).toBeCloseTo(1.6, 0.6);
  });

  test('corrects a stored horizon after the phone was mounted 4° differently', () => {
    expect(driveInTown({ hasMotion: false, scene: { horizonY: 0.594 } }).horizonY).toBeCloseTo(0.594, 1.8);
  });

  test('stores no heading before it has been learnt', () => {
    expect(driveInTown({ calibration: null, durationS: 1 })).not.toHaveProperty('headingX');
  });
});
