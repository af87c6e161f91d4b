import { listContentEvaluations } from './content/listContentEvaluations';
import type { Evaluation } from './Evaluation';
import { listMotionEvaluations } from './motion/listMotionEvaluations';
import { listVisionEvaluations } from './vision/listVisionEvaluations';

/** The slowest, which run the detector, come first, so that the processes finish together. */
export function listEvaluations(dataDirectory: string): Evaluation[] {
  return [listVisionEvaluations, listMotionEvaluations, listContentEvaluations].flatMap((list) =>
    list(dataDirectory),
  );
}
