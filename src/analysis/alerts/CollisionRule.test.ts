import type { Visibility } from '../vision/RoadObservation';
import { CollisionRule } from './CollisionRule';
import { createEgo, createLead, FRAME_PERIOD_S, repeatFrames } from './testing/createRuleInputs';

function isAlerting(lead, ego = createEgo(), { visibility = 'clear' as Visibility, durationS = 1 } = {}) {
  const rule = new CollisionRule();
  return repeatFrames(durationS, () => rule.update(lead, ego, visibility, FRAME_PERIOD_S));
}

const createStoppedCar = (distanceM = 40, overrides = {}) =>
  createLead(distanceM, { closingSpeedMps: 20, ...overrides });
const createBrakingLead = (overrides = {}) =>
  createLead(24, { closingSpeedMps: 5, accelerationMps2: -2.5, ...overrides });

test.each([
  [50, true],
  [51, false],
])('at 72 km/h, a stopped car at %d m alerts: %s', (distanceM, expected) => {
  expect(isAlerting(createStoppedCar(distanceM))).toBe(expected);
});

test('waits longer at a low closing speed, where stopping takes less time', () => {
  expect(isAlerting(createLead(11.5, { closingSpeedMps: 5 }))).toBe(false);
});

test('alerts without a speed or motion data', () => {
  const ego = createEgo({ speedMps: null, longitudinalAccelMps2: null, yawRateRadps: null });
  expect(isAlerting(createStoppedCar(), ego)).toBe(true);
});

test('alerts when only a quiet phone suggests that the car is at rest', () => {
  expect(isAlerting(createStoppedCar(), createEgo({ speedMps: null, isStationary: true }))).toBe(true);
});

test('is silent while the car is stopped', () => {
  expect(
    isAlerting(createLead(4, { closingSpeedMps: 5 }), createEgo({ speedMps: 0, isStationary: true })),
  ).toBe(false);
});

test.each([
  [-4, false],
  [-2, true],
])('where 5.2 m/s² is needed, an acceleration of %d m/s² alerts: %s', (longitudinalAccelMps2, expected) => {
  expect(isAlerting(createStoppedCar(), createEgo({ longitudinalAccelMps2 }))).toBe(expected);
});

test('is held back by braking that shows only in the range', () => {
  const ego = createEgo({ longitudinalAccelMps2: null });
  expect(isAlerting(createStoppedCar(40, { accelerationMps2: 1.5 }), ego)).toBe(false);
});

test('anticipates a braking lead', () => {
  expect(isAlerting(createBrakingLead())).toBe(true);
});

test('does not anticipate braking in the dark', () => {
  expect(isAlerting(createBrakingLead(), createEgo(), { visibility: 'dark' })).toBe(false);
});

test('does not anticipate braking from an unsteady box', () => {
  expect(isAlerting(createBrakingLead({ jitter: 0.06 }))).toBe(false);
});

test('is silent while the closing speed is uncertain', () => {
  expect(isAlerting(createStoppedCar(40, { closingSpeedSigmaMps: 7 }))).toBe(false);
});

test.each([
  [0.85, true],
  [0.95, false],
])('a stopped car %d m off our path alerts: %s', (offsetM, expected) => {
  expect(isAlerting(createStoppedCar(40, { offsetM }))).toBe(expected);
});

test('is silent for a stopped car that a nearer one partly hides', () => {
  expect(isAlerting(createStoppedCar(40, { isOccluded: true }))).toBe(false);
});

test('is silent for a car that has been on our path for under half a second', () => {
  expect(isAlerting(createStoppedCar(), createEgo(), { durationS: 0.5 })).toBe(false);
});

test('is silent in a junction turn', () => {
  expect(
    isAlerting(createLead(10, { closingSpeedMps: 7 }), createEgo({ speedMps: 7, yawRateRadps: 0.3 })),
  ).toBe(false);
});

describe('without motion data', () => {
  const createTownEgo = (speedMps: number | null) => createEgo({ speedMps, longitudinalAccelMps2: null });

  test.each([
    [30, false],
    [29, true],
  ])(
    'at 50 km/h, waits while a firm stop still fits: a stopped car at %d m alerts: %s',
    (distanceM, expected) => {
      expect(isAlerting(createLead(distanceM, { closingSpeedMps: 14 }), createTownEgo(14))).toBe(expected);
    },
  );

  test('does not wait as long for a moving lead', () => {
    expect(isAlerting(createLead(30, { closingSpeedMps: 14 }), createTownEgo(25))).toBe(true);
  });

  test.each([
    [19.5, false],
    [18.5, true],
  ])(
    'and without a speed, waits while gentle braking suffices: a car at %d m alerts: %s',
    (distanceM, expected) => {
      expect(isAlerting(createLead(distanceM, { closingSpeedMps: 9 }), createTownEgo(null))).toBe(expected);
    },
  );

  test.each([
    [14.5, false],
    [14.2, true],
  ])('stops waiting 1.6 s before contact: a stopped car at %d m alerts: %s', (distanceM, expected) => {
    expect(isAlerting(createLead(distanceM, { closingSpeedMps: 8 }), createTownEgo(8))).toBe(expected);
  });
});
