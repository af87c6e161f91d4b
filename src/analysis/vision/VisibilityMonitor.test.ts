import type { Detection, ImageStatistics } from '../../devices/Detection';
import { VisibilityMonitor } from './VisibilityMonitor';

const AREA = { left: 0, top: 0, right: 1, bottom: 1 };
const DAY = { meanLuminance: 0.4, contrast: 0.15 };
const NIGHT = { meanLuminance: 0.1, contrast: 0.1 };
const COVERED = { meanLuminance: 0.05, contrast: 0.01 };

function getVisibility(
  episodes: [image: ImageStatistics | null, durationS: number][],
  detections: Detection[] = [],
) {
  const monitor = new VisibilityMonitor();
  for (const [image, durationS] of episodes) {
    for (let index = 0; index < 5 * durationS; index++) {
      monitor.update({ timestampMs: 0, detections, analysedArea: AREA, image }, 0.2);
    }
  }
  return monitor.visibility;
}

test.each([
  ['clear', DAY],
  ['dark', NIGHT],
  ['blocked', COVERED],
  ['clear', null],
])('reports %s after 4 s of %j', (expected, image) => {
  expect(getVisibility([[image, 4]])).toBe(expected);
});

test('stays clear under a bridge', () => {
  expect(
    getVisibility([
      [DAY, 5],
      [NIGHT, 2],
    ]),
  ).toBe('clear');
});

test('stays dark past a lit forecourt', () => {
  expect(
    getVisibility([
      [NIGHT, 10],
      [DAY, 2],
    ]),
  ).toBe('dark');
});

test('clears once the lens is uncovered', () => {
  expect(
    getVisibility([
      [COVERED, 10],
      [DAY, 4],
    ]),
  ).toBe('clear');
});

test('does not report a blocked lens while a vehicle shows clearly', () => {
  const fog = { meanLuminance: 0.6, contrast: 0.01 };
  expect(getVisibility([[fog, 10]], [{ box: AREA, vehicleClass: 'car', confidence: 0.7 }])).toBe('clear');
});
