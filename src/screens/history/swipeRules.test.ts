import { getSwipeOutcome, isHorizontalDrag } from './swipeRules';

test.each([
  [-39, 'close'],
  [-40, 'open'],
  [-199, 'open'],
  [-200, 'delete'],
])('releasing a row at %i dp gives "%s"', (offsetDp, outcome) => {
  expect(getSwipeOutcome(offsetDp)).toBe(outcome);
});

test.each([
  [-11, 0, true],
  [-10, 0, false],
  [-30, 20, false],
])('whether a drag of %i by %i dp is sideways: %s', (dx, dy, expected) => {
  expect(isHorizontalDrag(dx, dy)).toBe(expected);
});
