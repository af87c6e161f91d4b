import { CHANNEL_COUNT, MODEL_CLASSES } from '../../src/analysis/vision/detector/modelShape';
import { SOURCE_PACKAGE } from './downloadSourceModel';
import type { InputSize } from './InputSize';
import { listIndices } from './Kernel';
import { NetworkConverter } from './NetworkConverter';
import { serializeGraph } from './serializeGraph';
import type { SourceGraph } from './SourceGraph';
import { getImageShape, type Tensor, TfliteGraph } from './TfliteGraph';

/** ImageNet's statistics on a scale of 0 to 255, with which the network was trained. */
const RGB_STATISTICS = [
  { mean: 123.675, sigma: 58.395 },
  { mean: 116.28, sigma: 57.12 },
  { mean: 103.53, sigma: 57.375 },
];

/** One head for each of the strides 8, 16 and 32. Its channels are the COCO classes, then each edge's bins. */
const HEAD_NODE_NAMES = ['PartitionedCall/Add_29', 'PartitionedCall/Add_33', 'PartitionedCall/Add_37'];
const COCO_CLASS_COUNT = 80;
const COCO_INDICES = {
  person: 0,
  bicycle: 1,
  car: 2,
  motorcycle: 3,
  bus: 5,
  truck: 7,
  trafficLight: 9,
  stopSign: 11,
};
const EDGE_COUNT = 4;
const BIN_COUNT = 11;

function normalizeImage(graph: TfliteGraph, image: Tensor): Tensor {
  const scaled = graph.multiply(image, graph.addFloats(RGB_STATISTICS.map(({ sigma }) => 255 / sigma)));
  return graph.add(scaled, graph.addFloats(RGB_STATISTICS.map(({ mean, sigma }) => -mean / sigma)));
}

function decodeScores(graph: TfliteGraph, logits: Tensor): Tensor {
  const { rowCount, columnCount, channelCount } = getImageShape(logits);
  return graph.reshape(graph.applySigmoid(logits), [1, rowCount * columnCount, channelCount]);
}

/** Each edge is a distribution over distances from the cell's centre, in cells. Its mean gives the edge. */
function decodeBoxes(graph: TfliteGraph, binLogits: Tensor): Tensor {
  const { rowCount, columnCount } = getImageShape(binLogits);
  const cellCount = rowCount * columnCount;
  const boxesShape = [1, cellCount, EDGE_COUNT];

  const probabilities = graph.applySoftmax(graph.reshape(binLogits, [...boxesShape, BIN_COUNT]));
  const binDistances = graph.addFloats(listIndices(BIN_COUNT), [1, 1, 1, BIN_COUNT]);
  const distances = graph.reshape(
    graph.convolve(probabilities, binDistances, graph.addFloats([0])),
    boxesShape,
  );

  const directions = graph.addFloats([-1 / columnCount, -1 / rowCount, 1 / columnCount, 1 / rowCount]);
  const centres = listIndices(cellCount).flatMap((cellIndex) => {
    const x = ((cellIndex % columnCount) + 0.5) / columnCount;
    const y = (Math.floor(cellIndex / columnCount) + 0.5) / rowCount;
    return [x, y, x, y];
  });
  return graph.add(graph.multiply(distances, directions), graph.addFloats(centres, boxesShape));
}

/** Returns a TFLite model that takes RGB from 0 to 1 and gives decoded `boxes` and `scores`. */
export function convertNanoDet(source: SourceGraph, { widthPx, heightPx }: InputSize): Uint8Array {
  const graph = new TfliteGraph();
  const image = graph.addTensor([1, heightPx, widthPx, CHANNEL_COUNT]);
  const converter = new NetworkConverter(source, graph, normalizeImage(graph, image));
  const convertHeads = (outputChannels: number[]): Tensor[] =>
    HEAD_NODE_NAMES.map((name) => converter.convertConvolution(source.getNode(name), { outputChannels }));

  const binLogits = convertHeads(listIndices(EDGE_COUNT * BIN_COUNT, COCO_CLASS_COUNT));
  const classLogits = convertHeads(MODEL_CLASSES.map((name) => COCO_INDICES[name]));
  const boxes = graph.concatenate(
    binLogits.map((logits) => decodeBoxes(graph, logits)),
    1,
  );
  const scores = graph.concatenate(
    classLogits.map((logits) => decodeScores(graph, logits)),
    1,
  );
  image.name = 'image';
  boxes.name = 'boxes';
  scores.name = 'scores';
  return serializeGraph(
    graph,
    [image],
    [boxes, scores],
    `NanoDet-g (RangiLyu, Apache-2.0), converted from ${SOURCE_PACKAGE}`,
  );
}
