import type { EgoState } from '../motion/EgoState';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { DepartureRule } from './DepartureRule';
import { createEgo, createLead } from './testing/createRuleInputs';

/** Exact in binary, so that the limits fall on frames. */
const FRAME_PERIOD_S = 0.125;
const STOPPED = createEgo({ speedMps: 0, isStationary: true });

/** The lead stands until 2 s. Its box then shrinks steadily by `shrinkage` over `durationS`, and keeps that size. */
function findNoticeTimesS({
  distanceM = 15,
  shrinkage = 0.3,
  durationS = 1,
  getEgo = (() => STOPPED) as (timeS: number) => EgoState,
  lead = {},
  getNeighbours = (() => []) as (timeS: number) => TrackedVehicle[],
}) {
  const rule = new DepartureRule();
  return Array.from({ length: 120 }, (_, index) => index * FRAME_PERIOD_S).filter((timeS) => {
    const progress = Math.min(1, Math.max(0, timeS - 2) / durationS);
    const closingSpeedMps = progress > 0 && progress < 1 ? -2 : 0;
    const vehicle = createLead(distanceM / (1 - shrinkage * progress), { closingSpeedMps, ...lead });
    return rule.update(vehicle, [vehicle, ...getNeighbours(timeS)], getEgo(timeS), FRAME_PERIOD_S);
  });
}

test('gives one notice, 2 s after the box has shrunk by 20%', () => {
  expect(findNoticeTimesS({ shrinkage: 0.21, durationS: 1 })).toEqual([5]);
});

test('is silent when the box shrinks by 19%', () => {
  expect(findNoticeTimesS({ shrinkage: 0.19 })).toEqual([]);
});

test.each([
  [2, 1],
  [2.25, 0],
])('shrinking by 20.5%% in %d s gives %d notices', (durationS, noticeCount) => {
  expect(findNoticeTimesS({ shrinkage: 0.205, durationS })).toHaveLength(noticeCount);
});

test.each([
  [1.875, 0],
  [2.125, 1],
])('moving off %d s after the departure gives %d notices', (delayS, noticeCount) => {
  const getEgo = (timeS: number) => (timeS < 3 + delayS ? STOPPED : createEgo({ speedMps: 0 }));
  expect(findNoticeTimesS({ shrinkage: 0.21, getEgo })).toHaveLength(noticeCount);
});

test.each([
  [0.9, 1],
  [1, 0],
])('an own speed of %d km/h gives %d notices', (speedKmh, noticeCount) => {
  expect(findNoticeTimesS({ getEgo: () => ({ ...STOPPED, speedMps: speedKmh / 3.6 }) })).toHaveLength(
    noticeCount,
  );
});

test('is silent without a speed', () => {
  expect(findNoticeTimesS({ getEgo: () => ({ ...STOPPED, speedMps: null }) })).toEqual([]);
});

test.each([
  [1.1, 0],
  [1.3, 1],
])('a lead at 3 m that stops again after %d m gives %d notices', (movedM, noticeCount) => {
  expect(findNoticeTimesS({ distanceM: 3, shrinkage: movedM / (3 + movedM) })).toHaveLength(noticeCount);
});

test('is silent for a vehicle that never stood', () => {
  expect(findNoticeTimesS({ lead: { offsetRateMps: 2 } })).toEqual([]);
});

test('is silent for an unreliable lead', () => {
  expect(findNoticeTimesS({ lead: { isReliable: false } })).toEqual([]);
});

describe('while a vehicle beside us gets nearer from 4 s to 4.5 s', () => {
  const findDelayedTimesS = (neighbour = {}, longitudinalAccelMps2: number | null = null) =>
    findNoticeTimesS({
      shrinkage: 0.21,
      getEgo: () => ({ ...STOPPED, longitudinalAccelMps2 }),
      getNeighbours: (timeS) =>
        timeS >= 4 && timeS <= 4.5
          ? [createLead(10, { id: 2, offsetM: -3, closingSpeedMps: 2, ...neighbour })]
          : [],
    });

  test('waits another 2 s for GPS to show that we follow', () => {
    expect(findDelayedTimesS()).toEqual([6.5]);
  });

  test('does not wait when motion data shows that we are at rest', () => {
    expect(findDelayedTimesS({}, 0)).toEqual([5]);
  });

  test.each([
    ['on the right, where traffic is oncoming', { offsetM: 3 }],
    ['faster than we can have become', { closingSpeedMps: 6 }],
    ['within the noise of its speed', { closingSpeedSigmaMps: 1.1 }],
    ['crossing', { offsetRateMps: 1 }],
    ['beyond the junction', { distanceM: 25 }],
    ['partly hidden', { isOccluded: true }],
  ])('does not wait when it is %s', (_, neighbour) => {
    expect(findDelayedTimesS(neighbour)).toEqual([5]);
  });
});
