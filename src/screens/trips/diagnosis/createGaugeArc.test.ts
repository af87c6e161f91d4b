import { createGaugeArc } from './createGaugeArc';

test('half of the gauge ends at its top', () => {
  expect(createGaugeArc(0.5)).toBe('M24.39 115.61A64.5 64.5 0 0 1 70.00 5.50');
});

test('the whole gauge is a large arc to the mirror image of its start', () => {
  expect(createGaugeArc(1)).toBe('M24.39 115.61A64.5 64.5 0 1 1 115.61 115.61');
});
