import { getDistanceDp } from '../geometry';
import { PIN_SPACING_DP, separatePins } from './separatePins';

const ANCHOR = { x: 100, y: 100 };
const NO_OFFSET = { x: 0, y: 0 };
const allowAll = () => true;

test('pins that do not overlap stay at their anchors', () => {
  expect(separatePins([ANCHOR, { x: 140, y: 100 }], [], allowAll)).toEqual([NO_OFFSET, NO_OFFSET]);
});

test('twelve pins at one position end up clear of each other', () => {
  const offsets = separatePins(Array(12).fill(ANCHOR), [], allowAll);
  const distancesDp = offsets.flatMap((a, index) => offsets.slice(0, index).map((b) => getDistanceDp(a, b)));
  expect(Math.min(...distancesDp)).toBeGreaterThan(PIN_SPACING_DP - 0.1);
});

test('a pin moves off an obstacle no further than it must', () => {
  const [offset] = separatePins([ANCHOR], [ANCHOR], allowAll);
  expect(getDistanceDp(NO_OFFSET, offset!)).toBeCloseTo(PIN_SPACING_DP);
});

test('a pin moves only into the allowed area', () => {
  const [, offset] = separatePins([ANCHOR, ANCHOR], [], ({ y }) => y > ANCHOR.y + 10);
  expect(offset!.y).toBeGreaterThan(10);
});
