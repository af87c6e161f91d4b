import type { Constant } from './SourceGraph';

/** A convolution's weights as float16 bits, in TFLite's order: output channel, row, column, input channel. */
interface Kernel {
  shape: [outputCount: number, rowCount: number, columnCount: number, inputCount: number];
  weights: Uint16Array;
  biases: Uint16Array;
}

export interface ChannelSelection {
  /** The source's channels to keep, in their new order; all of them by default. */
  outputChannels?: number[];
  inputChannels?: number[];
}

export function listIndices(count: number, firstIndex = 0): number[] {
  return Array.from({ length: count }, (_, index) => firstIndex + index);
}

/** Reorders TensorFlow's weights, whose order is row, column, input channel, output channel. */
export function createKernel(weights: Constant, biases: Constant, selection: ChannelSelection = {}): Kernel {
  const [rowCount = 1, columnCount = 1, inputCount = 1, outputCount = 1] = weights.shape;
  const { outputChannels = listIndices(outputCount), inputChannels = listIndices(inputCount) } = selection;
  const positions = listIndices(rowCount * columnCount);
  const sourceIndices = outputChannels.flatMap((output) =>
    positions.flatMap((position) =>
      inputChannels.map((input) => (position * inputCount + input) * outputCount + output),
    ),
  );
  return {
    shape: [outputChannels.length, rowCount, columnCount, inputChannels.length],
    weights: Uint16Array.from(sourceIndices, (index) => weights.values[index] ?? 0),
    biases: Uint16Array.from(outputChannels, (index) => biases.values[index] ?? 0),
  };
}
