import { getSquaredDistanceToRing, isInsideRing } from './ringGeometry';

const SQUARE = [0, 0, 10, 0, 10, 10, 0, 10];

describe('isInsideRing', () => {
  it('counts a vertex on the ray once', () => {
    expect(isInsideRing({ x: 5, y: 5 }, [5, 0, 10, 5, 5, 10, 0, 5])).toBe(true);
  });

  it('excludes a point beyond the closing edge', () => {
    expect(isInsideRing({ x: -1, y: 5 }, SQUARE)).toBe(false);
  });
});

describe('getSquaredDistanceToRing', () => {
  it('measures to the middle of an edge', () => {
    expect(getSquaredDistanceToRing({ x: 5, y: 13 }, SQUARE, 1)).toBeCloseTo(9);
  });

  it('measures to a corner', () => {
    expect(getSquaredDistanceToRing({ x: 13, y: 14 }, SQUARE, 1)).toBeCloseTo(25);
  });

  it('shortens longitude by xScale', () => {
    expect(getSquaredDistanceToRing({ x: 14, y: 5 }, SQUARE, 0.5)).toBeCloseTo(4);
  });

  it('measures to a ring of one repeated vertex', () => {
    expect(getSquaredDistanceToRing({ x: 3, y: 4 }, [0, 0, 0, 0], 1)).toBeCloseTo(25);
  });
});
