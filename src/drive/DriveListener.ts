import type { AlertType } from '../analysis/alerts/alertTable';
import type { RoadObservation } from '../analysis/vision/RoadObservation';

export interface ImpactReference {
  tripId: string;
  /** ISO time of the impact. */
  at: string;
}

export interface DriveListener {
  /** The driver is being told something. */
  onAlert?(type: AlertType, timestampMs: number): void;
  onObservation?(observation: RoadObservation): void;
  onEmergencyContacts?(timestampMs: number, impact: ImpactReference): void;
  /** The car has left the scene with Emergency contacts possibly still open. */
  onEmergencyContactsExpired?(): void;
  /** The trip and its clips are stored. */
  onEnded?(tripId: string): void;
}
