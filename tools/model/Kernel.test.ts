import { createKernel } from './Kernel';

// Each weight's digits are its column, input channel and output channel, counted from 1.
const weights = { shape: [1, 2, 2, 2], values: Uint16Array.of(111, 112, 121, 122, 211, 212, 221, 222) };
const biases = { shape: [2], values: Uint16Array.of(1, 2) };

test('moves the output channel to the first axis', () => {
  expect([...createKernel(weights, biases).weights]).toEqual([111, 121, 211, 221, 112, 122, 212, 222]);
});

test('keeps only the selected output channels', () => {
  expect(createKernel(weights, biases, { outputChannels: [1] })).toEqual({
    shape: [1, 1, 2, 2],
    weights: Uint16Array.of(112, 122, 212, 222),
    biases: Uint16Array.of(2),
  });
});

test('reorders the input channels', () => {
  const kernel = createKernel(weights, biases, { outputChannels: [0], inputChannels: [1, 0] });
  expect([...kernel.weights]).toEqual([121, 111, 221, 211]);
});
