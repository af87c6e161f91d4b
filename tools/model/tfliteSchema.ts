/** The parts of TFLite's flatbuffer schema (schema.fbs, version 3) that the model uses. */
export const SCHEMA_VERSION = 3;
export const FILE_IDENTIFIER = 'TFL3';

export const TENSOR_TYPES = { float32: 0, float16: 1, int32: 2 };
export const PADDINGS = { same: 0, valid: 1 };

/** Each operator's BuiltinOperator value, its BuiltinOptions value (0 for none), and its version. */
export const OPERATORS = {
  add: { code: 0, optionsType: 11, version: 1 },
  concatenation: { code: 2, optionsType: 10, version: 1 },
  conv2d: { code: 3, optionsType: 1, version: 1 },
  dequantize: { code: 6, optionsType: 0, version: 3 },
  logistic: { code: 14, optionsType: 0, version: 1 },
  maxPool2d: { code: 17, optionsType: 5, version: 1 },
  mul: { code: 18, optionsType: 21, version: 1 },
  reshape: { code: 22, optionsType: 0, version: 1 },
  resizeBilinear: { code: 23, optionsType: 15, version: 3 },
  softmax: { code: 25, optionsType: 9, version: 1 },
  pad: { code: 34, optionsType: 0, version: 1 },
  leakyRelu: { code: 98, optionsType: 75, version: 1 },
};

export type OperatorName = keyof typeof OPERATORS;

/** One field of a flatbuffer table. A table lists its fields in the schema's order; null leaves one unset. */
export type Field = { int8: number } | { int32: number } | { float32: number } | { offset: number } | null;
