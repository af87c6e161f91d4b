import { existsSync } from 'node:fs';
import path from 'node:path';
import type { DetectionFrame } from '../../../src/devices/Detection';
import { readCameraDescription } from '../../recording/readCameraDescription';
import { type LeadTruth, readGroundTruth } from '../../recording/readGroundTruth';
import { readLocationFixes } from '../../recording/readLocationFixes';
import type { Report } from '../../replay/Report';
import type { EvaluationContext } from '../Evaluation';
import { runBaseline, type VehicleReport } from './runBaseline';

/** What the app and the baseline made of one recording, beside the truth. */
export interface RecordingRun {
  name: string;
  report: Report;
  baseline: VehicleReport;
  truth: LeadTruth[];
}

export async function runRecording(name: string, context: EvaluationContext): Promise<RecordingRun> {
  const directory = path.join(context.dataDirectory, 'recordings', name);
  const frames: DetectionFrame[] = [];
  const report = await context.replay(directory, (frame) => frames.push(frame));
  const { geometry } = readCameraDescription(path.join(directory, 'camera.json'));
  const locationPath = path.join(directory, 'location.csv');
  const fixes = existsSync(locationPath) ? readLocationFixes(locationPath) : [];
  return {
    name,
    report,
    baseline: runBaseline(frames, geometry, fixes),
    truth: readGroundTruth(directory).lead,
  };
}
