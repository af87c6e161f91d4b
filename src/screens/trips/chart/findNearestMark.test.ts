import { createEventMark } from '../testing/createMark';
import { findNearestMark } from './findNearestMark';

const marks = [createEventMark('hardBrake', 100), createEventMark('sharpTurn', 110)];
const getX = (epochMs: number) => epochMs;

test('a tap between two marks means the nearer one', () => {
  expect(findNearestMark(marks, 106, getX)).toBe(marks[1]);
});

test('a tap far from every mark means none', () => {
  expect(findNearestMark(marks, 140, getX)).toBeNull();
});
