import { createDetectionFrame } from './createDetectionFrame';
import { MODEL_CLASSES, MODEL_INPUT_LENGTH } from './modelShape';

const CROP = { scaledWidthPx: 640, scaledHeightPx: 384, leftPx: 320, topPx: 0 };
const CENTRED_BOX = [0.4, 0.4, 0.6, 0.6];

type Candidate = [className: (typeof MODEL_CLASSES)[number], score: number, box?: number[]];

function createFrame(candidates: Candidate[], modelInput = new Float32Array(MODEL_INPUT_LENGTH)) {
  const boxes = candidates.flatMap(([, , box = CENTRED_BOX]) => box);
  const scores = candidates.flatMap(([className, score]) =>
    MODEL_CLASSES.map((name) => (name === className ? score : 0)),
  );
  return createDetectionFrame(0, CROP, modelInput, Float32Array.from(boxes), Float32Array.from(scores));
}

function getCentre({ box }) {
  return [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
}

test('places a box in the full frame', () => {
  expect(createFrame([['car', 0.7]]).detections.map(getCentre)).toEqual([
    [expect.closeTo(0.75), expect.closeTo(0.25)],
  ]);
});

test("shrinks a small box by the model's bias", () => {
  const { box } = createFrame([['car', 0.7, [0, 0.4, 16 / 320, 0.5]]]).detections[0]!;
  expect((box.right - box.left) * 640).toBeCloseTo(13.5, 1);
});

test('cuts a box at the edge of the crop', () => {
  expect(createFrame([['car', 0.7, [-0.2, 0.4, 0.2, 0.6]]]).detections[0]?.box.left).toBe(0.5);
});

test.each([
  [0.24, 0],
  [0.25, 1],
])('a score of %d gives %d detections', (score, detectionCount) => {
  expect(createFrame([['car', score]]).detections).toHaveLength(detectionCount);
});

test('ignores what is not a motor vehicle', () => {
  expect(
    createFrame([
      ['person', 0.9],
      ['trafficLight', 0.9],
    ]).detections,
  ).toEqual([]);
});

test('merges overlapping candidates under the class of the best', () => {
  expect(
    createFrame([
      ['car', 0.5],
      ['truck', 0.75],
    ]).detections,
  ).toMatchObject([{ vehicleClass: 'truck' }]);
});

test('adds a second vehicle class to the confidence', () => {
  expect(
    createFrame([
      ['car', 0.45],
      ['truck', 0.5],
    ]).detections[0]?.confidence,
  ).toBeCloseTo(0.6);
});

test('weights merged candidates by their squared scores', () => {
  const { detections } = createFrame([
    ['car', 0.8],
    ['car', 0.4, [0.45, 0.4, 0.65, 0.6]],
  ]);
  expect(getCentre(detections[0]!)[0]).toBeCloseTo(0.755, 4);
});

test('keeps separate vehicles apart', () => {
  expect(
    createFrame([
      ['car', 0.7],
      ['car', 0.6, [0.55, 0.4, 0.75, 0.6]],
    ]).detections,
  ).toHaveLength(2);
});

test('measures luminance above the road that the headlights reach', () => {
  const litRoad = new Float32Array(MODEL_INPUT_LENGTH).fill(1, MODEL_INPUT_LENGTH / 2);
  expect(createFrame([], litRoad).image).toEqual({ meanLuminance: 0, contrast: expect.closeTo(0.5) });
});
