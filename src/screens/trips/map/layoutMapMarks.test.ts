import { createMapFrame } from '../../../components/trip/map/createMapFrame';
import { createEventMark } from '../testing/createMark';
import { layoutMapMarks, MAX_PIN_COUNT } from './layoutMapMarks';

const ENDS = [
  { lat: 35, lon: 138 },
  { lat: 35, lon: 138.1 },
];
const FRAME = createMapFrame(ENDS, { width: 390, height: 300 }, { top: 0, right: 0, bottom: 0, left: 0 })!;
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

test('the largest number of pins needs no dots', () => {
  expect(layoutMapMarks(createBrakes(MAX_PIN_COUNT), ENDS, FRAME).pins).toHaveLength(MAX_PIN_COUNT);
});

test('hundreds of events become a few dots along the route', () => {
  const { pins, dots } = layoutMapMarks(createBrakes(500), ENDS, FRAME);
  expect([pins.length, dots.length]).toEqual([0, 17]);
});

test('a pin at the start of the route leaves the start visible', () => {
  expect(layoutMapMarks(createBrakes(1), ENDS, FRAME).pins[0]!.offset).not.toEqual({ x: 0, y: 0 });
});
