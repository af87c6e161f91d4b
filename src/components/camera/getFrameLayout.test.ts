import { PORTRAIT_GEOMETRY } from '../../../dev/fakes/FakeCamera';
import { getFrameLayout } from './getFrameLayout';

const VIEW = { width: 360, height: 320 };

test('the frame covers the view with centreY in its middle', () => {
  const layout = getFrameLayout(VIEW, PORTRAIT_GEOMETRY, { centreY: 0.5, minVisibleHeight: 0 });
  expect(layout).toEqual({ left: 0, top: -160, width: 360, height: 640 });
});

test('the frame never leaves the bottom of the view uncovered', () => {
  const layout = getFrameLayout(VIEW, PORTRAIT_GEOMETRY, { centreY: 0.95, minVisibleHeight: 0 });
  expect(layout.top + layout.height).toBe(VIEW.height);
});

test('the frame shrinks to show minVisibleHeight', () => {
  const layout = getFrameLayout(VIEW, PORTRAIT_GEOMETRY, { centreY: 0.5, minVisibleHeight: 0.8 });
  expect(layout).toMatchObject({ height: 400, width: 225, left: 67.5 });
});
