import { advanceApproach, getRequiredDecelerationMps2 } from './approachKinematics';

const STEADY = { gapM: 25, closingSpeedMps: 10, leadSpeedMps: 10, leadDecelerationMps2: 0 };

test('a steady lead needs only the closing speed removed', () => {
  expect(getRequiredDecelerationMps2(STEADY)).toBe(2);
});

test("a braking lead's deceleration adds to that while it is still moving", () => {
  expect(getRequiredDecelerationMps2({ ...STEADY, leadDecelerationMps2: 1 })).toBe(3);
});

test('a lead that stops first leaves us its stopping distance too', () => {
  expect(getRequiredDecelerationMps2({ ...STEADY, gapM: 30, leadDecelerationMps2: 5 })).toBe(5);
});

test('a braking lead stops and does not reverse', () => {
  const later = advanceApproach({ ...STEADY, gapM: 100, leadDecelerationMps2: 5 }, 3);
  expect(later).toMatchObject({ gapM: 50, closingSpeedMps: 20, leadSpeedMps: 0 });
});
