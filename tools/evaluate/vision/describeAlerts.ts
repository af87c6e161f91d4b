import type { Result } from '../Evaluation';
import type { VehicleReport } from './runBaseline';
import type { RecordingRun } from './runRecording';

type Alerts = VehicleReport['alerts'];

interface Expectation {
  description: string;
  isMet(alerts: Alerts): boolean;
}

const VEHICLE_ALERT_TYPES = ['closeFollow', 'collision', 'leadDeparture'];

function isSingleAlert(alerts: Alerts, type: string, startMs: number, endMs: number): boolean {
  return (
    alerts.length === 1 &&
    alerts.every((alert) => alert.type === type && alert.timestampMs >= startMs && alert.timestampMs <= endMs)
  );
}

const NO_ALERT: Expectation = { description: 'none', isMet: (alerts) => alerts.length === 0 };
const EXPECTATIONS: Record<string, Expectation> = {
  'modified-queue-at-40kmh': {
    description: 'closeFollow within 1.5 s',
    isMet: (alerts) => isSingleAlert(alerts, 'closeFollow', 0, 1500),
  },
  'modified-queue-departure': {
    description: 'one leadDeparture at 9.1 ± 1 s',
    isMet: (alerts) => isSingleAlert(alerts, 'leadDeparture', 8100, 10_100),
  },
  // A car cuts in at a true gap of 0.87 s.
  'kitti-boxes-0003': {
    description: 'none, or one closeFollow at the cut-in',
    isMet: (alerts) => alerts.length === 0 || isSingleAlert(alerts, 'closeFollow', 5000, 7600),
  },
};

function formatAlerts(alerts: Alerts): string {
  return (
    alerts.map(({ type, timestampMs }) => `${type} ${(timestampMs / 1000).toFixed(1)} s`).join(', ') || 'none'
  );
}

export function describeAlerts({ name, report, baseline }: RecordingRun): Result {
  const alerts = report.alerts.filter(({ type }) => VEHICLE_ALERT_TYPES.includes(type));
  const { description, isMet } = EXPECTATIONS[name] ?? NO_ALERT;
  return {
    subject: name,
    metric: 'Vehicle alerts',
    measured: formatAlerts(alerts),
    baseline: formatAlerts(baseline.alerts),
    target: { description, isMet: isMet(alerts) },
  };
}
