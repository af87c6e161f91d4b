import * as v from 'valibot';
import type { SourceFiles } from './downloadSourceModel';

const nodeSchema = v.object({
  name: v.string(),
  op: v.string(),
  input: v.optional(v.array(v.string()), []),
  attr: v.optional(
    v.object({
      alpha: v.optional(v.object({ f: v.number() })),
      strides: v.optional(v.object({ list: v.object({ i: v.array(v.string()) }) })),
    }),
    {},
  ),
});
const weightSchema = v.object({
  name: v.string(),
  shape: v.array(v.number()),
  dtype: v.picklist(['int32', 'float32']),
});
const graphSchema = v.object({
  modelTopology: v.object({ node: v.array(nodeSchema) }),
  weightsManifest: v.strictTuple([v.object({ weights: v.array(weightSchema) })]),
});

export type SourceNode = v.InferOutput<typeof nodeSchema>;

/** The source stores every float as float16. The bits are copied as they are, so nothing is rounded. */
export interface Constant {
  shape: number[];
  values: Uint16Array | Int32Array;
}

/** A TensorFlow.js graph model. */
export class SourceGraph {
  private readonly nodes: Map<string, SourceNode>;
  private readonly constants = new Map<string, Constant>();

  constructor({ graphJson, weights }: SourceFiles) {
    const { modelTopology, weightsManifest } = v.parse(graphSchema, JSON.parse(graphJson));
    this.nodes = new Map(modelTopology.node.map((node) => [node.name, node]));
    let byteOffset = 0;
    for (const { name, shape, dtype } of weightsManifest[0].weights) {
      const ArrayType = dtype === 'int32' ? Int32Array : Uint16Array;
      const byteLength = shape.reduce((count, size) => count * size, ArrayType.BYTES_PER_ELEMENT);
      const bytes = Uint8Array.from(weights.subarray(byteOffset, byteOffset + byteLength));
      this.constants.set(name, { shape, values: new ArrayType(bytes.buffer) });
      byteOffset += byteLength;
    }
  }

  /** The source alternates between NCHW and NHWC. TFLite is NHWC throughout, so transposes are skipped. */
  getNode(name: string | undefined): SourceNode {
    const node = this.nodes.get(name ?? '');
    if (!node) throw new Error(`The source graph has no node with name=${name}.`);
    return node.op === 'Transpose' ? this.getNode(node.input[0]) : node;
  }

  getInput(node: SourceNode, inputIndex: number): SourceNode {
    return this.getNode(node.input[inputIndex]);
  }

  getConstantInput(node: SourceNode, inputIndex: number): Constant {
    const constant = this.constants.get(node.input[inputIndex] ?? '');
    if (!constant) throw new Error(`Input ${inputIndex} of node=${node.name} is not a constant.`);
    return constant;
  }
}
