import { type ChannelSelection, createKernel } from './Kernel';
import type { SourceGraph, SourceNode } from './SourceGraph';
import { getImageShape, type Tensor, type TfliteGraph } from './TfliteGraph';

/** The source's input is square; its resize nodes hold sizes for it. */
const SOURCE_INPUT_SIZE_PX = 416;
/** The network was trained on BGR. */
const RGB_TO_BGR = [2, 1, 0];

/** Translates the source's nodes to TFLite operators, each once, for an input of any size. */
export class NetworkConverter {
  private readonly outputs = new Map<SourceNode, Tensor>();

  constructor(
    private readonly source: SourceGraph,
    private readonly graph: TfliteGraph,
    private readonly normalizedImage: Tensor,
  ) {}

  /** In the source a convolution is three nodes: Pad, Conv2D, and the Add of its biases, given here. */
  convertConvolution(biasNode: SourceNode, selection: ChannelSelection = {}): Tensor {
    const { source, graph } = this;
    const node = source.getInput(biasNode, 0);
    const paddedNode = source.getInput(node, 0);
    const input = this.getOutput(paddedNode.op === 'Pad' ? source.getInput(paddedNode, 0) : paddedNode);
    const kernel = createKernel(source.getConstantInput(node, 1), source.getConstantInput(biasNode, 1), {
      ...selection,
      ...(input === this.normalizedImage && { inputChannels: RGB_TO_BGR }),
    });
    const weights = graph.addHalfFloats(kernel.weights, kernel.shape);
    const biases = graph.addHalfFloats(kernel.biases);
    const isStrided = node.attr.strides?.list.i[1] === '2';
    return isStrided
      ? graph.convolveToHalfSize(input, weights, biases)
      : graph.convolve(input, weights, biases);
  }

  private getOutput(node: SourceNode): Tensor {
    const output = this.outputs.get(node) ?? this.convertNode(node);
    this.outputs.set(node, output);
    return output;
  }

  private convertNode(node: SourceNode): Tensor {
    const { source, graph } = this;
    const convertInput = (inputIndex: number): Tensor => this.getOutput(source.getInput(node, inputIndex));
    switch (node.op) {
      case 'Placeholder':
        return this.normalizedImage;
      case 'Add':
        return source.getInput(node, 0).op === 'Conv2D'
          ? this.convertConvolution(node)
          : graph.add(convertInput(0), convertInput(1));
      case 'LeakyRelu':
        return graph.applyLeakyRelu(convertInput(0), node.attr.alpha?.f ?? 0);
      case 'ConcatV2':
        // The last input is the axis, which is always the channels'.
        return graph.concatenate(
          node.input.slice(0, -1).map((_, index) => convertInput(index)),
          3,
        );
      case 'MaxPool':
        return graph.poolToHalfSize(this.getOutput(source.getInput(source.getInput(node, 0), 0)));
      case 'ResizeBilinear': {
        const stridePx = SOURCE_INPUT_SIZE_PX / (source.getConstantInput(node, 1).values[0] ?? NaN);
        const { rowCount, columnCount } = getImageShape(this.normalizedImage);
        return graph.resize(convertInput(0), rowCount / stridePx, columnCount / stridePx);
      }
      default:
        throw new Error(`Node ${node.name} uses the operator ${node.op}, which has no conversion.`);
    }
  }
}
