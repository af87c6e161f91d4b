import { getPullAwayM, placeCar } from './testing/placeVehicles';
import { LANDSCAPE, simulateTraffic, type Traffic } from './testing/simulateTraffic';

const SEEDS = [1, 2, 3, 4, 5, 6, 7];
const TEST_SPEED_KMH = 72.4;
const TEST_SPEED_MPS = TEST_SPEED_KMH / 3.6;
const SLOW_LEAD_SPEED_MPS = 32.2 / 3.6;
const LEAD_BRAKING_MPS2 = 0.3 * 9.80665;

/** NHTSA's forward collision warning confirmation tests. */
const NHTSA_TESTS = [
  {
    name: 'a stopped lead',
    minWarningS: 2.1,
    contactS: 150 / TEST_SPEED_MPS,
    getDistanceM: (timeS: number) => 150 - TEST_SPEED_MPS * timeS,
  },
  {
    name: 'a lead at 32.2 km/h',
    minWarningS: 2,
    contactS: 100 / (TEST_SPEED_MPS - SLOW_LEAD_SPEED_MPS),
    getDistanceM: (timeS: number) => 100 - (TEST_SPEED_MPS - SLOW_LEAD_SPEED_MPS) * timeS,
  },
  {
    name: 'a lead 30 m ahead braking at 0.3 g',
    minWarningS: 2.4,
    contactS: 7 + Math.sqrt((2 * 30) / LEAD_BRAKING_MPS2),
    getDistanceM: (timeS: number) => 30 - getPullAwayM(timeS, 7, LEAD_BRAKING_MPS2),
  },
];

const SETUPS: [string, Partial<Traffic>][] = [
  ['calibrated, in portrait', {}],
  ['uncalibrated, in landscape', { calibration: null, geometry: LANDSCAPE }],
  ['without GPS or motion data', { hasGps: false, hasMotion: false }],
  ['on a warm phone', { isWarm: true }],
];

describe.each(NHTSA_TESTS)('$name', ({ minWarningS, contactS, getDistanceM }) => {
  const measureWarningsS = (setup: Partial<Traffic>) =>
    SEEDS.map((seed) => {
      const { collisionTimesS } = simulateTraffic({
        ...setup,
        seed,
        speedKmh: TEST_SPEED_KMH,
        durationS: contactS - 1,
        placeVehicles: ({ timeS }) => [placeCar(getDistanceM(timeS))],
      });
      return contactS - (collisionTimesS[0] ?? contactS);
    });

  test.each(SETUPS)(`alerts ${minWarningS} s before contact in 5 of 7 seeds, %s`, (_, setup) => {
    expect(
      measureWarningsS(setup).filter((warningS) => warningS >= minWarningS).length,
    ).toBeGreaterThanOrEqual(5);
  });

  test.each(SETUPS)('never alerts earlier than 4.4 s before contact, %s', (_, setup) => {
    expect(Math.max(...measureWarningsS(setup))).toBeLessThanOrEqual(4.4);
  });
});

/** From 50 km/h, braking starts at 6 s. At 2 m/s² the car stops 5.3 m short, and time to collision falls to 2.3 s. */
function approachStoppedCar(brakingMps2: number, setup: Partial<Traffic>) {
  const speedMps = 50 / 3.6;
  const startDistanceM = 6 * speedMps + speedMps ** 2 / 4 + 5.3;
  return simulateTraffic({
    ...setup,
    speedKmh: 50,
    durationS: 14,
    drive: ({ timeS }) => ({ accelMps2: timeS >= 6 ? -brakingMps2 : 0 }),
    placeVehicles: ({ travelledM }) => [placeCar(startDistanceM - travelledM)],
  });
}

describe.each([
  ['motion', {}],
  ['range', { hasGps: false, hasMotion: false }],
])('braking judged from %s', (_, setup) => {
  test('is silent through an ordinary stop', () => {
    expect(SEEDS.flatMap((seed) => approachStoppedCar(2, { ...setup, seed }).alertTimesS)).toEqual([]);
  });

  test('alerts when the braking is too weak', () => {
    expect(approachStoppedCar(1, setup).collisionTimesS[0]).toBeLessThan(9);
  });
});

describe('with GPS but no motion data', () => {
  /** The car stands where braking at `stopMps2` from 6 s on ends with 2.5 m between the bumpers. */
  function approachQueue(speedKmh: number, stopMps2: number, brakingMps2: number) {
    const speedMps = speedKmh / 3.6;
    const startDistanceM = 6 * speedMps + speedMps ** 2 / (2 * stopMps2) + 4;
    const collisionTimesS = SEEDS.map(
      (seed) =>
        simulateTraffic({
          seed,
          speedKmh,
          hasMotion: false,
          durationS: 14,
          drive: ({ timeS }) => ({ accelMps2: timeS >= 6 ? -brakingMps2 : 0 }),
          placeVehicles: ({ travelledM }) => [placeCar(startDistanceM - travelledM)],
        }).collisionTimesS[0] ?? Infinity,
    );
    return { collisionTimesS, contactS: startDistanceM / speedMps };
  }

  test.each([
    [40, 2.3],
    [50, 2.5],
  ])('is silent through a firm stop from %d km/h at %d m/s²', (speedKmh, brakingMps2) => {
    const { collisionTimesS } = approachQueue(speedKmh, brakingMps2, brakingMps2);
    expect(collisionTimesS.filter(Number.isFinite)).toEqual([]);
  });

  test.each([30, 40, 50])(
    'alerts 1.4 s before contact when the driver does not brake at %d km/h',
    (speedKmh) => {
      const { collisionTimesS, contactS } = approachQueue(speedKmh, 2.3, 0);
      expect(contactS - Math.max(...collisionTimesS)).toBeGreaterThanOrEqual(1.4);
    },
  );
});

test('alerts for a stopped car that the lead reveals by swerving', () => {
  const { collisionTimesS } = simulateTraffic({
    speedKmh: 54,
    durationS: 8,
    placeVehicles: ({ timeS, travelledM }) => [
      placeCar(25, { leftM: -1.5 * Math.max(0, timeS - 4) }),
      placeCar(130 - travelledM),
    ],
  });
  // Contact is at 8.7 s.
  expect(collisionTimesS[0]).toBeLessThan(7.2);
});
