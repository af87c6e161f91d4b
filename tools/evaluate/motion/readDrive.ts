import { existsSync } from 'node:fs';
import path from 'node:path';
import { readGroundTruth, type GroundTruth } from '../../recording/readGroundTruth';
import { readLocationFixes } from '../../recording/readLocationFixes';
import { readMotionSamples } from '../../recording/readMotionSamples';
import type { SensorLog } from './runEstimator';

/** A list is empty when its file is absent. */
export function readDrive(directory: string): SensorLog & GroundTruth {
  const motionPath = path.join(directory, 'motion.csv');
  const locationPath = path.join(directory, 'location.csv');
  return {
    samples: existsSync(motionPath) ? readMotionSamples(motionPath) : [],
    fixes: existsSync(locationPath) ? readLocationFixes(locationPath) : [],
    ...readGroundTruth(directory),
  };
}
