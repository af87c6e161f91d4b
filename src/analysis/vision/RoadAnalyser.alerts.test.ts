import { VEHICLE_SIZES } from '../../../dev/simulation/scene/SceneVehicle';
import { getPullAwayM, placeCar, placeCarInBend, placeRow } from './testing/placeVehicles';
import { LANDSCAPE, PORTRAIT, simulateTraffic, type Traffic } from './testing/simulateTraffic';

const SEEDS = [1, 2, 3, 4, 5];
const BEND_RADIUS_M = 125;
const driveBend: Traffic['drive'] = ({ speedMps }) => ({ yawRateRadps: speedMps / BEND_RADIUS_M });

const simulateSeeds = (traffic: Traffic) => SEEDS.map((seed) => simulateTraffic({ ...traffic, seed }));
const findAlertTimesS = (traffic: Traffic) =>
  simulateSeeds(traffic).flatMap(({ alertTimesS }) => alertTimesS);
const findLatestWarningS = (traffic: Traffic) =>
  Math.max(...simulateSeeds(traffic).map(({ followingTimesS }) => followingTimesS[0] ?? Infinity));

describe('the following warning', () => {
  test.each([
    ['portrait', PORTRAIT],
    ['landscape', LANDSCAPE],
  ])('sounds within 0.7 s of a car appearing at 8 m, in %s', (_, geometry) => {
    const placeVehicles = ({ timeS }) => (timeS >= 5.1 ? [placeCar(8)] : []);
    expect(findLatestWarningS({ geometry, speedKmh: 40, durationS: 7, placeVehicles })).toBeLessThanOrEqual(
      5.8,
    );
  });

  test.each([40, 60, 90])('sounds for a kei car at a 0.92 s gap at %d km/h', (speedKmh) => {
    const placeVehicles = () => [placeCar((0.92 * speedKmh) / 3.6, { size: VEHICLE_SIZES.kei })];
    expect(findLatestWarningS({ speedKmh, durationS: 4, placeVehicles })).toBeLessThan(3);
  });

  test('sounds for a car that cuts in ahead of the lead', () => {
    const placeVehicles = ({ timeS }) => [placeCar(45), placeCar(11, { leftM: Math.max(0, 3.3 - timeS) })];
    // It overlaps our car from 1.6 s on.
    expect(findLatestWarningS({ speedKmh: 60, durationS: 5, placeVehicles })).toBeLessThan(2.8);
  });

  test('sounds for a lead in a 125 m bend', () => {
    const placeVehicles = () => [placeCarInBend(12, 0, BEND_RADIUS_M)];
    expect(findLatestWarningS({ speedKmh: 55, durationS: 4, drive: driveBend, placeVehicles })).toBeLessThan(
      3,
    );
  });

  test('is one episode for a minute of close following', () => {
    const { followingTimesS } = simulateTraffic({
      speedKmh: 60,
      durationS: 60,
      placeVehicles: () => [placeCar(14)],
    });
    expect(followingTimesS).toHaveLength(1);
  });

  test('is scored at 1.0 s whatever the sensitivity', () => {
    const placeVehicles = () => [placeCar(14)];
    const { observations } = simulateTraffic({
      sensitivity: 'low',
      speedKmh: 60,
      durationS: 3,
      placeVehicles,
    });
    expect(observations.at(-1)).toMatchObject({ isFollowingTooClose: false, isScoredCloseFollow: true });
  });

  test.each([
    [0.4, 0],
    [0.5, 1],
  ])('at a confidence of %d sounds %d times', (confidence, warningCount) => {
    const placeVehicles = () => [placeCar(8, { confidence })];
    expect(simulateTraffic({ speedKmh: 40, durationS: 10, placeVehicles }).followingTimesS).toHaveLength(
      warningCount,
    );
  });
});

describe('the departure notice', () => {
  test.each([3, 5, 10])('plays once, 2 s after the box of a lead at %d m has shrunk by 20%%', (distanceM) => {
    const placeVehicles = ({ timeS }) => [placeCar(distanceM + getPullAwayM(timeS, 6, 1.5))];
    const { departureTimesS } = simulateTraffic({ speedKmh: 0, durationS: 20, placeVehicles });
    const shrunkS = 6 + Math.sqrt((2 * 0.25 * distanceM) / 1.5);
    expect(departureTimesS).toEqual([expect.closeTo(shrunkS + 2, 0)]);
  });
});

describe('is silent for', () => {
  test('five minutes at a 1.25 s gap', () => {
    const placeVehicles = () => [placeCar((1.25 * 60) / 3.6)];
    expect(simulateTraffic({ speedKmh: 60, durationS: 300, placeVehicles }).alertTimesS).toEqual([]);
  });

  test('a box lorry at a 1.25 s gap, without a calibration', () => {
    const placeVehicles = () => [placeCar((1.25 * 60) / 3.6, { size: VEHICLE_SIZES.truck })];
    const traffic = { calibration: null, hasMotion: false, speedKmh: 60, durationS: 10, placeVehicles };
    expect(findAlertTimesS(traffic)).toEqual([]);
  });

  test('adjacent lanes in a 125 m bend', () => {
    const placeVehicles = ({ timeS }) => [
      placeCarInBend(50 - ((8 * timeS) % 50), -3.3, BEND_RADIUS_M),
      placeCarInBend(12, 3.3, BEND_RADIUS_M),
    ];
    expect(findAlertTimesS({ speedKmh: 60, durationS: 15, drive: driveBend, placeVehicles })).toEqual([]);
  });

  test('parked cars on the left', () => {
    const placeVehicles = ({ travelledM }) => placeRow(travelledM, 13, 2.2);
    expect(findAlertTimesS({ speedKmh: 40, durationS: 15, placeVehicles })).toEqual([]);
  });

  test('oncoming cars on the right', () => {
    const placeVehicles = ({ travelledM }) => placeRow(2 * travelledM, 45, -2.6);
    expect(findAlertTimesS({ speedKmh: 40, durationS: 15, placeVehicles })).toEqual([]);
  });

  test('a wiper that is detected as a car on each stroke', () => {
    const editFrame: Traffic['editFrame'] = ({ timestampMs, detections }) => {
      const box = { left: 0.4, top: 0.48, right: 0.6, bottom: 0.59 };
      if (timestampMs % 1000 < 400) detections.push({ box, vehicleClass: 'car', confidence: 0.42 });
    };
    expect(findAlertTimesS({ speedKmh: 60, durationS: 15, placeVehicles: () => [], editFrame })).toEqual([]);
  });

  test('our own bonnet, detected as a car', () => {
    const editFrame: Traffic['editFrame'] = ({ analysedArea, detections }) => {
      detections.push({ box: { ...analysedArea, top: 0.53 }, vehicleClass: 'car', confidence: 0.65 });
    };
    expect(findAlertTimesS({ speedKmh: 60, durationS: 5, placeVehicles: () => [], editFrame })).toEqual([]);
  });

  test('crossing traffic at a red light', () => {
    const placeVehicles = ({ timeS }) => [
      placeCar(10, { leftM: ((5 * timeS) % 30) - 15, headingRad: Math.PI / 2 }),
      placeCar(15, { leftM: 20 - ((8 * timeS) % 40), headingRad: -Math.PI / 2 }),
      placeCar(28),
    ];
    expect(findAlertTimesS({ speedKmh: 0, durationS: 30, placeVehicles })).toEqual([]);
  });

  test('a lead that only creeps', () => {
    const placeVehicles = ({ timeS }) => [placeCar(4 + Math.min(2.5, 0.35 * Math.max(0, timeS - 6)))];
    expect(findAlertTimesS({ speedKmh: 0, durationS: 15, placeVehicles })).toEqual([]);
  });

  test('a driver who follows promptly while GPS speed still reads 0', () => {
    const traffic: Traffic = {
      speedKmh: 0,
      durationS: 12,
      vehicle: { speedLagMs: 2000 },
      drive: ({ timeS }) => ({ accelMps2: timeS >= 7.5 ? 1.5 : 0 }),
      placeVehicles: ({ timeS, travelledM }) => [placeCar(5 + getPullAwayM(timeS, 6, 1.5) - travelledM)],
    };
    expect(findAlertTimesS(traffic)).toEqual([]);
  });

  test('a driver who follows promptly past a parked car, without motion data', () => {
    const traffic: Traffic = {
      speedKmh: 0,
      durationS: 14,
      hasMotion: false,
      vehicle: { speedLagMs: 2000 },
      drive: ({ timeS }) => ({ accelMps2: timeS >= 7.5 ? 1.5 : 0 }),
      placeVehicles: ({ timeS, travelledM }) => [
        placeCar(5 + getPullAwayM(timeS, 6, 1.5) - travelledM),
        placeCar(12 - travelledM, { leftM: 3 }),
      ],
    };
    expect(findAlertTimesS(traffic)).toEqual([]);
  });
});
