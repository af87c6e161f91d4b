import fc from 'fast-check';
import { SimulatedScene } from '../../../dev/simulation/scene/SimulatedScene';
import { createEgo } from '../alerts/testing/createRuleInputs';
import type { EgoState } from '../motion/EgoState';
import { getAnalysedArea } from './detector/getAnalysedArea';
import { getScaledSizes } from './getScaledSizes';
import { RoadAnalyser } from './RoadAnalyser';
import { placeCar } from './testing/placeVehicles';
import {
  LANDSCAPE,
  LEARNT_CALIBRATION,
  PORTRAIT,
  simulateTraffic,
  type Traffic,
} from './testing/simulateTraffic';

const createAnalyser = (calibration = LEARNT_CALIBRATION) =>
  new RoadAnalyser({ geometry: PORTRAIT, calibration, sensitivity: 'mid' });

/** Feeds 10 Hz frames of the whole picture, and returns the last observation. */
function addFrames(
  analyser: RoadAnalyser,
  startMs: number,
  frameCount: number,
  ego: EgoState,
  vehicles = [placeCar(8)],
) {
  const scene = new SimulatedScene({ geometry: PORTRAIT, seed: 1, missRate: 0 });
  return Array.from({ length: frameCount }, (_, index) =>
    analyser.addFrame(scene.render(startMs + 100 * index, vehicles, null), ego),
  ).at(-1)!;
}

const getLastRequests = (traffic: Partial<Traffic>) =>
  simulateTraffic({ speedKmh: 60, durationS: 6, placeVehicles: () => [], ...traffic }).requests.slice(-8);

describe('the interval suits driving', () => {
  test.each([
    ['on an empty road', {}, 200],
    ['behind a distant lead', { placeVehicles: () => [placeCar(50)] }, 200],
    ['within a 2 s gap', { placeVehicles: () => [placeCar(28)] }, 100],
    ['while closing fast', { placeVehicles: ({ travelledM }) => [placeCar(150 - travelledM)] }, 100],
    ['at rest', { speedKmh: 0, placeVehicles: () => [placeCar(5)] }, 250],
    ['on a warm phone', { isWarm: true }, 250],
  ])('%s', (_, traffic, intervalMs) => {
    expect(getLastRequests(traffic).at(-1)?.intervalMs).toBe(intervalMs);
  });
});

describe.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('the crop in %s', (_, geometry) => {
  const scaledSizes = getScaledSizes(geometry);
  const getZooms = (traffic: Partial<Traffic>) =>
    getLastRequests({ geometry, ...traffic }).map(({ crop }) =>
      scaledSizes.findIndex((size) => size.scaledWidthPx === crop.scaledWidthPx),
    );

  test('is narrow for a lead at 25 m', () => {
    expect(new Set(getZooms({ placeVehicles: () => [placeCar(25)] }))).toEqual(new Set([0]));
  });

  test('is wide for a lead at 4 m', () => {
    expect(Math.min(...getZooms({ speedKmh: 0, placeVehicles: () => [placeCar(4)] }))).toBeGreaterThanOrEqual(
      3,
    );
  });

  test('alternates between narrow and wide on an empty road', () => {
    expect(new Set(getZooms({}))).toEqual(new Set([0, 2]));
  });
});

describe('gravity', () => {
  const TILTED_DOWN = createEgo({ upDirection: { x: 0, y: Math.cos(0.3), z: Math.sin(0.3) } });
  const TILTED_HORIZON_Y = 0.5 - (1450 * Math.tan(0.3)) / 1920;

  test('aims the first crop when the mount check was skipped', () => {
    const { top, bottom } = getAnalysedArea(
      createAnalyser(null).getDetectionRequest(TILTED_DOWN, false).crop,
    );
    expect((top + bottom) / 2).toBeCloseTo(TILTED_HORIZON_Y, 0.8);
  });

  test('replaces a stored horizon that no vehicle confirms', () => {
    const analyser = createAnalyser();
    addFrames(analyser, 0, 40, TILTED_DOWN, []);
    expect(analyser.getCalibration().horizonY).toBeCloseTo(TILTED_HORIZON_Y);
  });

  test('leaves a stored horizon that a vehicle confirms', () => {
    const analyser = createAnalyser();
    addFrames(analyser, 0, 40, TILTED_DOWN);
    expect(analyser.getCalibration().horizonY).toBeCloseTo(0.5, 1);
  });
});

describe('a disturbed mount', () => {
  const createDisturbedAnalyser = () => {
    const analyser = createAnalyser();
    addFrames(analyser, 0, 10, createEgo());
    return { analyser, observation: addFrames(analyser, 1000, 1, createEgo({ isMountDisturbed: true })) };
  };

  test('gives no lead and no alert', () => {
    expect(createDisturbedAnalyser().observation).toMatchObject({ lead: null, isFollowingTooClose: false });
  });

  test('warns again once it has settled', () => {
    expect(addFrames(createDisturbedAnalyser().analyser, 1100, 10, createEgo()).isFollowingTooClose).toBe(
      true,
    );
  });
});

test('carries no warning over a pause of the camera', () => {
  const analyser = createAnalyser();
  addFrames(analyser, 0, 10, createEgo());
  expect(addFrames(analyser, 5000, 1, createEgo(), [])).toMatchObject({
    lead: null,
    isFollowingTooClose: false,
  });
});

test('ignores a frame that is older than the last', () => {
  const analyser = createAnalyser();
  const observation = addFrames(analyser, 0, 10, createEgo());
  expect(addFrames(analyser, 500, 1, createEgo(), [])).toEqual(observation);
});

describe('after any frames', () => {
  const createNumber = (min: number, max: number) =>
    fc.oneof(
      { weight: 12, arbitrary: fc.double({ min, max, noNaN: true }) },
      fc.constantFrom(NaN, Infinity, -1e9),
    );
  const edge = createNumber(0, 1);
  const box = fc.record({ left: edge, top: edge, right: edge, bottom: edge });
  const frames = fc.array(
    fc.record({
      timestampMs: createNumber(0, 3000),
      detections: fc.array(
        fc.record({ box, vehicleClass: fc.constantFrom('car', 'truck'), confidence: edge }),
      ),
      analysedArea: fc.oneof(fc.constant({ left: 0, top: 0, right: 1, bottom: 1 }), box),
      image: fc.option(fc.record({ meanLuminance: edge, contrast: edge })),
    }),
    { maxLength: 30, size: 'max' },
  );
  const checkAnalyser = (check: (analyser: RoadAnalyser) => void) =>
    fc.assert(
      fc.property(frames, (randomFrames) => {
        const analyser = createAnalyser();
        randomFrames.forEach((frame) => analyser.addFrame(frame, createEgo()));
        check(analyser);
      }),
      { seed: 1, numRuns: 60 },
    );

  test('the crop and the calibration are finite', () => {
    checkAnalyser((analyser) => {
      const values = Object.values({
        ...analyser.getDetectionRequest(createEgo(), false).crop,
        ...analyser.getCalibration(),
      });
      expect(values.every(Number.isFinite)).toBe(true);
    });
  });

  test('a close lead still warns', () => {
    checkAnalyser((analyser) =>
      expect(addFrames(analyser, 10_000, 20, createEgo()).isFollowingTooClose).toBe(true),
    );
  });
});
