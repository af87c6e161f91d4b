import type { Detection, VehicleClass } from '../../../devices/Detection';
import { getIntersectionOverUnion } from '../boxGeometry';
import { MODEL_CLASSES } from './modelShape';

/** Too low to start a track, but enough to continue one through glare or a wiper stroke. */
const MIN_SCORE = 0.25;
const SAME_OBJECT_MIN_IOU = 0.5;
/** Bounds the time of suppression in dense traffic; a vehicle yields about ten candidates. */
const MAX_CANDIDATE_COUNT = 120;

const CLASS_COUNT = MODEL_CLASSES.length;
const VEHICLE_CLASSES: VehicleClass[] = ['car', 'motorcycle', 'bus', 'truck'];
const VEHICLE_OUTPUTS = VEHICLE_CLASSES.map((vehicleClass) => ({
  vehicleClass,
  classIndex: MODEL_CLASSES.indexOf(vehicleClass),
}));

function findCandidates(boxes: Float32Array, scores: Float32Array): Detection[] {
  'worklet';
  const candidates: Detection[] = [];
  const scoreCount = scores.length;
  for (const { vehicleClass, classIndex } of VEHICLE_OUTPUTS) {
    for (let scoreIndex = classIndex; scoreIndex < scoreCount; scoreIndex += CLASS_COUNT) {
      const confidence = scores[scoreIndex] ?? 0;
      if (confidence >= MIN_SCORE) {
        const boxIndex = ((scoreIndex - classIndex) / CLASS_COUNT) * 4;
        const box = {
          left: boxes[boxIndex] ?? 0,
          top: boxes[boxIndex + 1] ?? 0,
          right: boxes[boxIndex + 2] ?? 0,
          bottom: boxes[boxIndex + 3] ?? 0,
        };
        candidates.push({ box, vehicleClass, confidence });
      }
    }
  }
  return candidates.sort((a, b) => b.confidence - a.confidence).slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Averaging by squared score gives steadier edges than keeping the best candidate alone. A van or a pickup
 * splits its score between car and truck, so the second class adds to the confidence.
 */
function mergeCandidates(best: Detection, members: Detection[]): Detection {
  'worklet';
  const box = { left: 0, top: 0, right: 0, bottom: 0 };
  const totalWeight = members.reduce((sum, member) => sum + member.confidence ** 2, 0);
  for (const member of members) {
    const weight = member.confidence ** 2 / totalWeight;
    box.left += weight * member.box.left;
    box.top += weight * member.box.top;
    box.right += weight * member.box.right;
    box.bottom += weight * member.box.bottom;
  }
  const otherClassMember = members.find((member) => member.vehicleClass !== best.vehicleClass);
  const support = otherClassMember ? (1 - best.confidence) * (otherClassMember.confidence - MIN_SCORE) : 0;
  return { box, vehicleClass: best.vehicleClass, confidence: best.confidence + support };
}

/** Vehicles in the model's outputs, most confident first, with boxes as fractions of the model's input. */
export function decodeDetections(boxes: Float32Array, scores: Float32Array): Detection[] {
  'worklet';
  const clusters: { best: Detection; members: Detection[] }[] = [];
  for (const candidate of findCandidates(boxes, scores)) {
    const cluster = clusters.find(
      ({ best }) => getIntersectionOverUnion(best.box, candidate.box) >= SAME_OBJECT_MIN_IOU,
    );
    if (cluster) cluster.members.push(candidate);
    else clusters.push({ best: candidate, members: [candidate] });
  }
  return clusters.map(({ best, members }) => mergeCandidates(best, members));
}
