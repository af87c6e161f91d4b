import { FollowingRule } from './FollowingRule';
import { createEgo, createLead, FRAME_PERIOD_S, repeatFrames } from './testing/createRuleInputs';
import { WARNING_GAPS_S } from './warningGaps';

function follow(lead, ego = createEgo(), { rule = new FollowingRule(1), durationS = 1 } = {}) {
  return repeatFrames(durationS, () => rule.update(lead, ego, FRAME_PERIOD_S));
}

function createActiveRule() {
  const rule = new FollowingRule(1);
  follow(createLead(10), createEgo(), { rule });
  return rule;
}

test.each([
  ['low', 0.69, true],
  ['low', 0.7, false],
  ['mid', 0.99, true],
  ['mid', 1, false],
  ['high', 1.49, true],
  ['high', 1.5, false],
] as const)('at %s sensitivity, a gap of %d s warns: %s', (sensitivity, gapS, expected) => {
  const rule = new FollowingRule(WARNING_GAPS_S[sensitivity]);
  expect(follow(createLead(20 * gapS), createEgo({ speedMps: 20 }), { rule })).toBe(expected);
});

test.each([
  [20, false],
  [20.1, true],
])('at %d km/h, a lead at 4 m warns: %s', (speedKmh, expected) => {
  expect(follow(createLead(4), createEgo({ speedMps: speedKmh / 3.6 }))).toBe(expected);
});

test('is silent without a speed', () => {
  expect(follow(createLead(8), createEgo({ speedMps: null }))).toBe(false);
});

test('is silent for an unreliable lead', () => {
  expect(follow(createLead(8, { isReliable: false }))).toBe(false);
});

test('ignores a gap that is short for only two frames', () => {
  expect(follow(createLead(8), createEgo(), { durationS: 0.2 })).toBe(false);
});

test('is silent for a lead that is leaving the lane', () => {
  expect(follow(createLead(8, { offsetM: 1, offsetRateMps: 1 }))).toBe(false);
});

test.each([
  [1.09, true],
  [1.11, false],
])('an episode continues at a gap of %d s: %s', (gapS, expected) => {
  expect(follow(createLead(20 * gapS), createEgo(), { rule: createActiveRule() })).toBe(expected);
});

test('an episode outlasts half a second without the lead', () => {
  expect(follow(null, createEgo(), { rule: createActiveRule(), durationS: 0.5 })).toBe(true);
});
