import type { SystemStatus } from '../devices/SystemStatus';
import type { CameraSupervisor } from './CameraSupervisor';
import type { PauseReason } from './DriveState';
import { HeatPolicy } from './HeatPolicy';

/** Switches the camera off for a call, the background or heat, and names the reason for any pause. */
export class PauseController {
  readonly heat = new HeatPolicy();
  reason: PauseReason | null = null;

  /** `camera` is null when the camera is not permitted. */
  constructor(
    private readonly status: SystemStatus,
    private readonly camera: CameraSupervisor | null,
    private readonly onChange: (reason: PauseReason | null, previousReason: PauseReason | null) => void,
  ) {}

  update(isSavingClip: boolean, timestampMs: number): void {
    this.heat.update(this.status.thermalState.get(), timestampMs);
    const systemReason = this.getSystemReason(isSavingClip);
    this.camera?.update(systemReason === null);

    const previousReason = this.reason;
    this.reason = systemReason ?? this.getCameraReason();
    if (this.reason !== previousReason) this.onChange(this.reason, previousReason);
  }

  private getSystemReason(isSavingClip: boolean): PauseReason | null {
    if (this.status.isInCall.get()) return 'call';
    if (!this.status.isInForeground.get()) return 'background';
    const isClipRecording = isSavingClip && this.camera?.isOpen;
    return this.heat.isHot && !isClipRecording ? 'heat' : null;
  }

  /** A pause lasts until the camera is running again, not merely until its cause has gone. */
  private getCameraReason(): PauseReason | null {
    if (!this.camera || this.camera.isOpen) return null;
    return this.camera.isUnavailable ? 'cameraTaken' : this.reason;
  }
}
