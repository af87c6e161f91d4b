import { createMapFrame } from '../../../components/trip/map/createMapFrame';
import { createEventMark } from '../testing/createMark';
import { layoutMapMarks } from './layoutMapMarks';

const ENDS = [
  { lat: 35, lon: 138 },
  { lat: 35, lon: 138.1 },
];
const createFrame = (height: number) =>
  createMapFrame(ENDS, { width: 390, height }, { top: 0, right: 0, bottom: 0, left: 0 })!;
const FRAME = createFrame(300);
const createBrakes = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createEventMark('hardBrake', index, { lat: 35, lon: 138 + (0.1 * index) / count }),
  );

test('a mark without a position is left off the map', () => {
  expect(layoutMapMarks([createEventMark('hardBrake', 0, null)], ENDS, FRAME)).toEqual({
    pins: [],
    dots: [],
  });
});

test.each([
  [300, 12, 12],
  [300, 13, 0],
  [170, 6, 6],
  [170, 7, 0],
])('a map %i dp high draws %i events as %i pins', (height, eventCount, pinCount) => {
  expect(layoutMapMarks(createBrakes(eventCount), ENDS, createFrame(height)).pins).toHaveLength(pinCount);
});

test('hundreds of events become a few dots along the route', () => {
  const { pins, dots } = layoutMapMarks(createBrakes(500), ENDS, FRAME);
  expect([pins.length, dots.length]).toEqual([0, 12]);
});

test('a pin at the start of the route leaves the start visible', () => {
  expect(layoutMapMarks(createBrakes(1), ENDS, FRAME).pins[0]!.offset).not.toEqual({ x: 0, y: 0 });
});
