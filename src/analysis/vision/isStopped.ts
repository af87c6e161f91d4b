import type { EgoState } from '../motion/EgoState';

/** Without a speed, a quiet phone may as well be cruising on a smooth road. */
export function isStopped(ego: EgoState): boolean {
  return ego.isStationary && ego.speedMps !== null;
}
