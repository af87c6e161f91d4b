import type { Camera, CameraSession } from '../devices/Camera';
import type { Clock } from '../devices/Clock';
import type { DetectionFrame } from '../devices/Detection';

/** The delay doubles while failures follow each other, so that a contested camera is not cycled constantly. */
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 8_000;

interface CameraSupervisorListener {
  onOpened(session: CameraSession): void;
  onFrame(frame: DetectionFrame): void;
  /** The camera closes once the returned promise settles, which lets the recording finish first. */
  onClosing(): Promise<void>;
}

/** Keeps the camera open while it is enabled: opens and closes it in turn, and retries when it is lost. */
export class CameraSupervisor {
  /** True from a failure or an interruption until the camera has reopened. */
  isUnavailable = false;
  private state: 'closed' | 'opening' | 'open' | 'closing' = 'closed';
  private session: CameraSession | null = null;
  private isEnabled = false;
  private isRestartRequested = false;
  private retryAtMs = -Infinity;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly camera: Camera,
    private readonly clock: Clock,
    private readonly listener: CameraSupervisorListener,
  ) {}

  get isOpen(): boolean {
    return this.state === 'open';
  }

  /** Call regularly: each call also makes a retry that is due. */
  update(isEnabled: boolean): void {
    if (isEnabled && !this.isEnabled) {
      // Whatever took the camera usually went with the call or the other app.
      this.isUnavailable = false;
      this.retryAtMs = -Infinity;
    }
    this.isEnabled = isEnabled;
    this.advance();
  }

  restart(): void {
    this.isRestartRequested = true;
    this.advance();
  }

  private advance(): void {
    if (this.state === 'closed' && this.isEnabled && this.clock.getTimestampMs() >= this.retryAtMs) {
      void this.open();
    } else if (this.state === 'open' && (!this.isEnabled || this.isRestartRequested)) {
      void this.close();
    }
  }

  private async open(): Promise<void> {
    this.state = 'opening';
    this.isRestartRequested = false;
    try {
      this.session = await this.camera.open({
        onFrame: (frame) => {
          if (this.isOpen) this.listener.onFrame(frame);
        },
        onInterrupted: () => this.handleFailure(),
      });
    } catch {
      this.state = 'closed';
      this.handleFailure();
      return;
    }
    this.state = 'open';
    if (this.isEnabled && !this.isRestartRequested) {
      this.isUnavailable = false;
      this.listener.onOpened(this.session);
    }
    this.advance();
  }

  private async close(): Promise<void> {
    this.state = 'closing';
    try {
      await this.listener.onClosing();
    } finally {
      await this.session?.close();
      this.session = null;
      this.state = 'closed';
      this.advance();
    }
  }

  private handleFailure(): void {
    const timestampMs = this.clock.getTimestampMs();
    const isRepeated = timestampMs - this.retryAtMs < MAX_RETRY_DELAY_MS;
    this.retryDelayMs = isRepeated ? Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
    this.retryAtMs = timestampMs + this.retryDelayMs;
    this.isUnavailable = true;
    this.restart();
  }
}
