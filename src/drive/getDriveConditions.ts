import type { EgoState } from '../analysis/motion/EgoState';
import type { Announcer } from './Announcer';
import type { DriveConditions } from './ConditionReporter';
import type { RecorderState } from './DriveState';
import type { EgoMonitor } from './EgoMonitor';
import type { PauseController } from './PauseController';
import type { RoadMonitor } from './RoadMonitor';
import type { TripWriter } from './TripWriter';

interface ConditionSources {
  egoMonitor: EgoMonitor;
  road: RoadMonitor;
  pause: PauseController;
  trip: TripWriter;
  announcer: Announcer;
  isCameraPermitted: boolean;
  areAlertsOn: boolean;
}

export function getDriveConditions(
  { egoMonitor, road, pause, trip, announcer, isCameraPermitted, areAlertsOn }: ConditionSources,
  ego: EgoState,
  recorderState: RecorderState,
  timestampMs: number,
): DriveConditions {
  const visibility = road.getObservation(timestampMs)?.visibility;
  return {
    call: pause.reason === 'call',
    background: pause.reason === 'background',
    heat: pause.heat.isHot,
    cameraTaken: pause.reason === 'cameraTaken',
    writeFailed: trip.hasWriteFailed,
    recorderStalled: recorderState === 'failed',
    framesStalled: road.isStalled,
    mountMoved: ego.isMountDisturbed,
    motionStalled: egoMonitor.isMotionStalled,
    cameraNotPermitted: !isCameraPermitted,
    detectorUnavailable: road.isDetectorUnavailable,
    blocked: visibility === 'blocked',
    alertsOff: !areAlertsOn,
    speedUnknown: areAlertsOn && visibility !== undefined && ego.speedMps === null,
    dark: visibility === 'dark',
    speechFailed: announcer.hasSpeechFailed,
  };
}
