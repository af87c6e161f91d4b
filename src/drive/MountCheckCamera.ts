import { createStore } from 'zustand/vanilla';
import type { Camera, CameraGeometry, CameraSession } from '../devices/Camera';

interface MountCheckCameraState {
  /** Null while the camera is closed. */
  geometry: CameraGeometry | null;
  hasFailed: boolean;
}

/** The camera, for its picture alone. Opening and closing take turns, since only one session can exist. */
export class MountCheckCamera {
  readonly store = createStore<MountCheckCameraState>(() => ({ geometry: null, hasFailed: false }));
  private session: CameraSession | null = null;
  private pendingOperations = Promise.resolve();

  constructor(private readonly camera: Camera) {}

  /** Closes the open session first, so it also retries after a failure. */
  open(): Promise<void> {
    return (this.pendingOperations = this.close().then(async () => {
      const reportFailure = (): void => this.store.setState({ geometry: null, hasFailed: true });
      try {
        this.session = await this.camera.open({ onFrame: () => {}, onInterrupted: reportFailure });
        this.store.setState({ geometry: this.session.geometry });
      } catch {
        reportFailure();
      }
    }));
  }

  close(): Promise<void> {
    return (this.pendingOperations = this.pendingOperations.then(async () => {
      this.store.setState({ geometry: null, hasFailed: false });
      await this.session?.close();
      this.session = null;
    }));
  }
}
