import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Evaluation, Result } from '../Evaluation';
import { formatPercent } from '../formatPercent';
import { describeAlerts } from './describeAlerts';
import { describeLead, type LeadTargets } from './describeLead';
import { type RecordingRun, runRecording } from './runRecording';

const CAMERA_FRAME_RATE_HZ = 30;
const MAX_INFERENCE_FRACTION = 0.25;

const QUEUE_TARGETS: LeadTargets = { maxDistanceM: 60, minRecall: 0.95, maxMedianError: 0.08 };
/** The van is followed through junction turns, where no path can be predicted. It is reported apart. */
const VAN_TARGETS: LeadTargets = { maxDistanceM: 45 };
const LEAD_TARGETS: Record<string, LeadTargets> = {
  'comma-highway-following': { maxDistanceM: 60, minRecall: 0.95, maxMedianError: 0.05 },
  'modified-queue-at-40kmh': QUEUE_TARGETS,
  'modified-queue-departure': QUEUE_TARGETS,
  'kitti-video-follow-van': VAN_TARGETS,
  'kitti-boxes-0000': VAN_TARGETS,
};
const POOLED_BOX_TARGETS: LeadTargets = {
  maxDistanceM: 45,
  minRecall: 0.95,
  maxMeanError: 0.03,
  maxP90Error: 0.07,
};
/** The one camera recording whose motion data comes from a real sensor at a phone's rate. */
const NO_EVENT_RECORDING = 'comma-highway-following';

function describeRecording(run: RecordingRun): Result[] {
  const targets = LEAD_TARGETS[run.name];
  const results = [describeAlerts(run), ...(targets ? describeLead(run.name, [run], targets) : [])];
  if (run.name !== NO_EVENT_RECORDING) return results;
  const eventCount = run.report.events.length;
  const target = { description: '0', isMet: eventCount === 0 };
  return [...results, { subject: run.name, metric: 'Events', measured: String(eventCount), target }];
}

function describeInferences(subject: string, runs: RecordingRun[]): Result[] {
  const inferenceCount = runs.reduce((sum, { report }) => sum + report.leadSamples.length, 0);
  const durationS = runs.reduce((sum, { report }) => sum + report.trip.durationS, 0);
  const fraction = inferenceCount / (CAMERA_FRAME_RATE_HZ * durationS);
  return [
    {
      subject,
      metric: "Inferences, share of a 30 fps camera's frames",
      measured: formatPercent(fraction),
      target: {
        description: `at most ${formatPercent(MAX_INFERENCE_FRACTION)}`,
        isMet: fraction <= MAX_INFERENCE_FRACTION,
      },
    },
  ];
}

function describePooledBoxes(subject: string, runs: RecordingRun[]): Result[] {
  const pooledRuns = runs.filter(({ name }) => !(name in LEAD_TARGETS));
  return describeLead(`${subject} except 0000`, pooledRuns, POOLED_BOX_TARGETS);
}

/** The videos form three groups of similar length, which run in parallel. */
const GROUPS = [
  { name: 'video: comma-highway', pattern: /^comma-highway-/, describeGroup: describeInferences },
  { name: 'video: comma, town', pattern: /^comma-(?!highway-)/, describeGroup: describeInferences },
  { name: 'video: kitti, modified', pattern: /^(kitti-video|modified)-/, describeGroup: describeInferences },
  { name: 'kitti-boxes', pattern: /^kitti-boxes-/, describeGroup: describePooledBoxes },
];

export function listVisionEvaluations(dataDirectory: string): Evaluation[] {
  const recordingNames = readdirSync(path.join(dataDirectory, 'recordings')).sort();
  return GROUPS.map(({ name, pattern, describeGroup }) => ({
    name,
    async run(context) {
      const runs: RecordingRun[] = [];
      for (const recordingName of recordingNames.filter((candidate) => pattern.test(candidate))) {
        runs.push(await runRecording(recordingName, context));
      }
      return [...runs.flatMap(describeRecording), ...describeGroup(name, runs)];
    },
  }));
}
