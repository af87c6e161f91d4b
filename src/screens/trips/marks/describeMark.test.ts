import { createEventMark } from '../testing/createMark';
import { describeMark } from './describeMark';

test.each([
  ['hardBrake', 0.456, '0.46 g'],
  ['impact', 3.24, '3.2 g'],
  ['closeFollow', 0.84, '0.8 s'],
  ['speeding', 107.6, '108 km/h'],
] as const)('%s with a magnitude of %f reads %s', (type, magnitude, expected) => {
  expect(describeMark(createEventMark(type, 0, null, { magnitude }), 'en').value).toBe(expected);
});

test('hard braking names the speed at which it began', () => {
  expect(describeMark(createEventMark('hardBrake', 0, null, { speedKmh: 52.6 }), 'en').subtitle).toMatch(
    / · from 53 km\/h$/,
  );
});

test('an event without a speed shows only its time', () => {
  expect(describeMark(createEventMark('hardBrake'), 'en').subtitle).toMatch(/^\d\d:\d\d:\d\d$/);
});
