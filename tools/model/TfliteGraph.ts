import { type Field, type OperatorName, PADDINGS } from './tfliteSchema';

export interface Tensor {
  index: number;
  name: string;
  shape: number[];
  /** Null for a tensor that is computed. A Uint16Array holds float16 bits. */
  values: Float32Array | Uint16Array | Int32Array | null;
}

export interface Operator {
  name: OperatorName;
  inputs: Tensor[];
  output: Tensor;
  options: Field[];
}

export function getImageShape({ shape }: Tensor): {
  rowCount: number;
  columnCount: number;
  channelCount: number;
} {
  const [, rowCount = 1, columnCount = 1, channelCount = 1] = shape;
  return { rowCount, columnCount, channelCount };
}

/** Builds a graph of TFLite operators on NHWC tensors. Each method returns the tensor that it adds. */
export class TfliteGraph {
  readonly tensors: Tensor[] = [];
  readonly operators: Operator[] = [];

  addTensor(shape: number[], values: Tensor['values'] = null): Tensor {
    const tensor = { index: this.tensors.length, name: `tensor${this.tensors.length}`, shape, values };
    this.tensors.push(tensor);
    return tensor;
  }

  addFloats(values: number[], shape = [values.length]): Tensor {
    return this.addTensor(shape, Float32Array.from(values));
  }

  /** Stores float16 values, which the runtime widens to float32 when it loads the model. */
  addHalfFloats(bits: Uint16Array, shape = [bits.length]): Tensor {
    return this.addOperator('dequantize', [this.addTensor(shape, bits)], shape);
  }

  add(left: Tensor, right: Tensor): Tensor {
    return this.addOperator('add', [left, right], left.shape);
  }

  multiply(left: Tensor, right: Tensor): Tensor {
    return this.addOperator('mul', [left, right], left.shape);
  }

  applyLeakyRelu(input: Tensor, alpha: number): Tensor {
    return this.addOperator('leakyRelu', [input], input.shape, [{ float32: alpha }]);
  }

  applySigmoid(input: Tensor): Tensor {
    return this.addOperator('logistic', [input], input.shape);
  }

  applySoftmax(input: Tensor): Tensor {
    const beta = { float32: 1 };
    return this.addOperator('softmax', [input], input.shape, [beta]);
  }

  reshape(input: Tensor, shape: number[]): Tensor {
    return this.addOperator('reshape', [input, this.addIntegers(shape)], shape);
  }

  concatenate(inputs: Tensor[], axis: number): Tensor {
    const shape = [...(inputs[0]?.shape ?? [])];
    shape[axis] = inputs.reduce((sum, input) => sum + (input.shape[axis] ?? 0), 0);
    return this.addOperator('concatenation', inputs, shape, [{ int32: axis }]);
  }

  /** Keeps the size. */
  convolve(input: Tensor, weights: Tensor, biases: Tensor): Tensor {
    const { rowCount, columnCount } = getImageShape(input);
    const options = [{ int8: PADDINGS.same }, { int32: 1 }, { int32: 1 }];
    return this.addOperator(
      'conv2d',
      [input, weights, biases],
      [1, rowCount, columnCount, ...biases.shape],
      options,
    );
  }

  /** A 3 by 3 convolution with a stride of 2. */
  convolveToHalfSize(input: Tensor, weights: Tensor, biases: Tensor): Tensor {
    const { rowCount, columnCount } = getImageShape(input);
    const options = [{ int8: PADDINGS.valid }, { int32: 2 }, { int32: 2 }];
    const shape = [1, rowCount / 2, columnCount / 2, ...biases.shape];
    return this.addOperator('conv2d', [this.padByOne(input), weights, biases], shape, options);
  }

  /** A 3 by 3 maximum with a stride of 2. It pads with 0 where the source pads with -Infinity. */
  poolToHalfSize(input: Tensor): Tensor {
    const { rowCount, columnCount, channelCount } = getImageShape(input);
    const options = [{ int8: PADDINGS.valid }, { int32: 2 }, { int32: 2 }, { int32: 3 }, { int32: 3 }];
    const shape = [1, rowCount / 2, columnCount / 2, channelCount];
    return this.addOperator('maxPool2d', [this.padByOne(input)], shape, options);
  }

  resize(input: Tensor, rowCount: number, columnCount: number): Tensor {
    const halfPixelCentres = { int8: 1 };
    const shape = [1, rowCount, columnCount, getImageShape(input).channelCount];
    const size = this.addIntegers([rowCount, columnCount]);
    return this.addOperator('resizeBilinear', [input, size], shape, [null, null, null, halfPixelCentres]);
  }

  /** TFLite's own padding for a stride of 2 is one-sided; the network was trained with both sides padded. */
  private padByOne(input: Tensor): Tensor {
    const { rowCount, columnCount, channelCount } = getImageShape(input);
    const paddings = this.addIntegers([0, 0, 1, 1, 1, 1, 0, 0], [4, 2]);
    return this.addOperator('pad', [input, paddings], [1, rowCount + 2, columnCount + 2, channelCount]);
  }

  private addIntegers(values: number[], shape = [values.length]): Tensor {
    return this.addTensor(shape, Int32Array.from(values));
  }

  private addOperator(name: OperatorName, inputs: Tensor[], shape: number[], options: Field[] = []): Tensor {
    const output = this.addTensor(shape);
    this.operators.push({ name, inputs, output, options });
    return output;
  }
}
