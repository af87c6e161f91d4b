import { createClipMark, createEventMark } from '../testing/createMark';
import { splitMarks } from './splitMarks';

const brakes = [1, 2, 3].map((epochMs) => createEventMark('hardBrake', epochMs));
const manualClip = createClipMark('manual');

test('marks that fit all get discs, clips before harsh events', () => {
  expect(splitMarks([...brakes, manualClip], 4)).toEqual({ discs: [manualClip, ...brakes], dots: [] });
});

test('when one harsh event does not fit, all of them become dots', () => {
  expect(splitMarks([...brakes, manualClip], 3)).toEqual({ discs: [manualClip], dots: brakes });
});

test('impacts get as many discs as fit', () => {
  const impacts = [1, 2, 3].map((epochMs) => createEventMark('impact', epochMs));
  expect(splitMarks(impacts, 2).discs).toEqual(impacts.slice(0, 2));
});

test('an impact shares the disc of its clip', () => {
  const clip = createClipMark('impact', 60_000);
  expect(splitMarks([createEventMark('impact', 60_000), clip], 5).discs).toEqual([clip]);
});

test('an impact outside every clip keeps its own disc', () => {
  expect(
    splitMarks([createEventMark('impact', 90_000), createClipMark('impact', 60_000)], 5).discs,
  ).toHaveLength(2);
});
