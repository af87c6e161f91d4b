import { Builder } from 'flatbuffers';
import type { Operator, Tensor, TfliteGraph } from './TfliteGraph';
import {
  type Field,
  FILE_IDENTIFIER,
  type OperatorName,
  OPERATORS,
  SCHEMA_VERSION,
  TENSOR_TYPES,
} from './tfliteSchema';

/** The runtime maps weights straight from the file, and its vector instructions need this alignment. */
const BUFFER_ALIGNMENT = 16;
const INT32_SIZE = 4;

function writeTable(builder: Builder, fields: Field[]): number {
  builder.startObject(fields.length);
  fields.forEach((field, slot) => {
    if (field === null) return;
    if ('int8' in field) builder.addFieldInt8(slot, field.int8, null);
    else if ('int32' in field) builder.addFieldInt32(slot, field.int32, null);
    else if ('float32' in field) builder.addFieldFloat32(slot, field.float32, null);
    else builder.addFieldOffset(slot, field.offset, 0);
  });
  return builder.endObject();
}

// A flatbuffer is built from its end, so each vector is written backwards.
function writeIntegers(builder: Builder, values: number[]): Field {
  builder.startVector(INT32_SIZE, values.length, INT32_SIZE);
  [...values].reverse().forEach((value) => builder.addInt32(value));
  return { offset: builder.endVector() };
}

function writeOffsets(builder: Builder, offsets: number[]): Field {
  builder.startVector(INT32_SIZE, offsets.length, INT32_SIZE);
  [...offsets].reverse().forEach((offset) => builder.addOffset(offset));
  return { offset: builder.endVector() };
}

function writeIndices(builder: Builder, tensors: Tensor[]): Field {
  return writeIntegers(
    builder,
    tensors.map(({ index }) => index),
  );
}

function writeBuffer(builder: Builder, values: Tensor['values']): number {
  if (!values) return writeTable(builder, []);
  const bytes = new Int8Array(values.buffer, values.byteOffset, values.byteLength);
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  bytes
    .slice()
    .reverse()
    .forEach((byte) => builder.writeInt8(byte));
  return writeTable(builder, [{ offset: builder.endVector() }]);
}

function getTensorType({ values }: Tensor): number {
  if (values instanceof Int32Array) return TENSOR_TYPES.int32;
  return values instanceof Uint16Array ? TENSOR_TYPES.float16 : TENSOR_TYPES.float32;
}

function writeTensor(builder: Builder, tensor: Tensor): number {
  // Buffer 0 is reserved, and is the buffer of every computed tensor.
  const bufferIndex = tensor.values ? tensor.index + 1 : 0;
  return writeTable(builder, [
    writeIntegers(builder, tensor.shape),
    { int8: getTensorType(tensor) },
    { int32: bufferIndex },
    { offset: builder.createString(tensor.name) },
  ]);
}

function writeOperator(builder: Builder, operator: Operator, operatorNames: OperatorName[]): number {
  const { optionsType } = OPERATORS[operator.name];
  return writeTable(builder, [
    { int32: operatorNames.indexOf(operator.name) },
    writeIndices(builder, operator.inputs),
    writeIndices(builder, [operator.output]),
    { int8: optionsType },
    optionsType === 0 ? null : { offset: writeTable(builder, operator.options) },
  ]);
}

function writeOperatorCode(builder: Builder, name: OperatorName): number {
  const { code, version } = OPERATORS[name];
  // Older runtimes read the code from the first field, and newer ones from the last.
  return writeTable(builder, [{ int8: code }, null, { int32: version }, { int32: code }]);
}

export function serializeGraph(
  graph: TfliteGraph,
  inputs: Tensor[],
  outputs: Tensor[],
  description: string,
): Uint8Array {
  const builder = new Builder();
  const operatorNames = [...new Set(graph.operators.map(({ name }) => name))];
  const buffers = [null, ...graph.tensors.map(({ values }) => values)].map((values) =>
    writeBuffer(builder, values),
  );
  const subgraph = writeTable(builder, [
    writeOffsets(
      builder,
      graph.tensors.map((tensor) => writeTensor(builder, tensor)),
    ),
    writeIndices(builder, inputs),
    writeIndices(builder, outputs),
    writeOffsets(
      builder,
      graph.operators.map((operator) => writeOperator(builder, operator, operatorNames)),
    ),
    { offset: builder.createString('main') },
  ]);
  const model = writeTable(builder, [
    { int32: SCHEMA_VERSION },
    writeOffsets(
      builder,
      operatorNames.map((name) => writeOperatorCode(builder, name)),
    ),
    writeOffsets(builder, [subgraph]),
    { offset: builder.createString(description) },
    writeOffsets(builder, buffers),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
