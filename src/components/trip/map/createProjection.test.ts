import { addOffset } from '../../../analysis/location/geodesy';
import { createProjection } from './createProjection';

const ORIGIN = { lat: 35, lon: 138 };
const SIZE = { width: 300, height: 200 };
const PADDING = { top: 20, right: 50, bottom: 80, left: 50 };
const move = (eastM: number, northM: number) => addOffset(ORIGIN, { eastM, northM });

test('a wide route spans the width inside the padding', () => {
  const { project } = createProjection([ORIGIN, move(2000, 100)], SIZE, PADDING);
  expect(project(ORIGIN).x).toBeCloseTo(50);
  expect(project(move(2000, 100)).x).toBeCloseTo(250);
});

test('a tall route spans the height inside the padding, with north up', () => {
  const { project } = createProjection([ORIGIN, move(0, 2000)], SIZE, PADDING);
  expect(project(ORIGIN).y).toBeCloseTo(120);
  expect(project(move(0, 2000)).y).toBeCloseTo(20);
});

test('equal distances east and north are equally long', () => {
  const { project, metresPerDp } = createProjection([ORIGIN, move(1000, 1000)], SIZE, PADDING);
  expect(project(move(500, 0)).x - project(ORIGIN).x).toBeCloseTo(500 / metresPerDp, 1);
  expect(project(ORIGIN).y - project(move(0, 500)).y).toBeCloseTo(500 / metresPerDp, 1);
});

test('a single position is centred at a finite scale', () => {
  expect(createProjection([ORIGIN], SIZE, PADDING).project(ORIGIN)).toEqual({ x: 150, y: 70 });
});
