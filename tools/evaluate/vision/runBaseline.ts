import { KMH_PER_MPS } from '../../../src/analysis/units';
import type { CameraGeometry } from '../../../src/devices/Camera';
import type { DetectionFrame } from '../../../src/devices/Detection';
import type { LocationFix } from '../../../src/devices/LocationProvider';
import type { Report } from '../../replay/Report';

const CAR_WIDTH_M = 1.7;
const MAX_OFFSET_M = 1.5;
const MIN_CONFIDENCE = 0.4;
const MIN_TIME_GAP_S = 1;
const MIN_SPEED_MPS = 20 / KMH_PER_MPS;
const REPEAT_INTERVAL_MS = 10_000;

export type VehicleReport = Pick<Report, 'alerts' | 'leadSamples'>;

function findLeadDistanceM({ detections }: DetectionFrame, geometry: CameraGeometry): number | null {
  const distancesM = detections.flatMap(({ box, confidence }) => {
    const distanceM = (CAR_WIDTH_M * geometry.focalLengthPx) / ((box.right - box.left) * geometry.widthPx);
    const offsetPx = ((box.left + box.right) / 2) * geometry.widthPx - geometry.principalPointXPx;
    const offsetM = (offsetPx * distanceM) / geometry.focalLengthPx;
    return confidence >= MIN_CONFIDENCE && Math.abs(offsetM) <= MAX_OFFSET_M ? [distanceM] : [];
  });
  return distancesM.length > 0 ? Math.min(...distancesM) : null;
}

/** The following rule taken literally: the nearest box near the centre line, one width for all, no tracking. */
export function runBaseline(
  frames: DetectionFrame[],
  geometry: CameraGeometry,
  fixes: LocationFix[],
): VehicleReport {
  const report: VehicleReport = { alerts: [], leadSamples: [] };
  for (const frame of frames) {
    const { timestampMs } = frame;
    const distanceM = findLeadDistanceM(frame, geometry);
    report.leadSamples.push({ timestampMs, distanceM });
    const speedMps = fixes.findLast((fix) => fix.timestampMs <= timestampMs)?.speedMps ?? 0;
    const isTooClose =
      distanceM !== null && speedMps > MIN_SPEED_MPS && distanceM / speedMps < MIN_TIME_GAP_S;
    const sinceAlertMs = timestampMs - (report.alerts.at(-1)?.timestampMs ?? -Infinity);
    if (isTooClose && sinceAlertMs >= REPEAT_INTERVAL_MS)
      report.alerts.push({ type: 'closeFollow', timestampMs });
  }
  return report;
}
