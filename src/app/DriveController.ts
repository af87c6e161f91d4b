import { createStore } from 'zustand/vanilla';
import type { Devices } from '../devices/Devices';
import { CALIBRATION_KEYS } from '../drive/calibrationSettings';
import type { ImpactReference } from '../drive/DriveListener';
import { DriveSession } from '../drive/DriveSession';
import type { Navigation } from '../navigation/createNavigation';
import type { Route } from '../navigation/Route';
import type { Storage } from '../storage/openStorage';
import { findStartProblem, type StartProblem } from './findStartProblem';
import type { Recovery } from './Recovery';
import { requestWhenUndetermined } from './requestWhenUndetermined';

interface DriveControllerState {
  /** Null outside a drive. */
  session: DriveSession | null;
  isStarting: boolean;
}

/** Leads from Start drive, through the checks and the mount check, to Drive and on to the summary. */
export class DriveController {
  readonly store = createStore<DriveControllerState>(() => ({ session: null, isStarting: false }));

  constructor(
    private readonly devices: Devices,
    private readonly storage: Storage,
    private readonly navigation: Navigation,
    private readonly recovery: Recovery,
  ) {}

  /** Opens the mount check first where it is due. */
  requestStart(): Promise<void> {
    return this.start(true);
  }

  startAfterMountCheck(): Promise<void> {
    return this.start(false);
  }

  openEmergencyContacts(impact?: ImpactReference): void {
    const { session } = this.store.getState();
    session?.noteEmergencyContactsOpened();
    session?.wakeScreen();
    this.setStack([...this.getStackWithout('emergency'), { name: 'emergency', impact }]);
  }

  private async start(isMountCheckAllowed: boolean): Promise<void> {
    const { session, isStarting } = this.store.getState();
    if (session || isStarting) return;
    this.store.setState({ isStarting: true });
    try {
      await requestWhenUndetermined(this.devices.permissions, 'location');
      const problem = await findStartProblem(this.devices);
      if (problem) return this.showProblem(problem);

      const isCameraPermitted =
        (await requestWhenUndetermined(this.devices.permissions, 'camera')) === 'granted';
      // Recovery deletes leftover segments, so it must be over before the recorder writes new ones.
      await this.recovery.run();
      const orientation = await this.devices.display.lockToPhoneOrientation();
      const settings = this.storage.settings.getState();
      const isMountCheckDue = settings.checkEveryTrip || settings[CALIBRATION_KEYS[orientation]] === null;
      if (isMountCheckAllowed && isMountCheckDue && isCameraPermitted) {
        this.navigation.push({ name: 'mountCheck', next: 'drive' });
      } else {
        this.startSession(isCameraPermitted);
      }
    } finally {
      this.store.setState({ isStarting: false });
    }
  }

  private startSession(isCameraPermitted: boolean): void {
    let session: DriveSession;
    try {
      session = new DriveSession(
        { devices: this.devices, storage: this.storage, isCameraPermitted },
        {
          onEmergencyContacts: (_timestampMs, impact) => this.openEmergencyContacts(impact),
          onEmergencyContactsExpired: () => this.setStack(this.getStackWithout('emergency')),
          onEnded: (tripId) => this.showSummary(tripId),
        },
      );
    } catch {
      this.devices.display.setOrientationLock('any');
      return this.showProblem('storageFailed');
    }
    this.store.setState({ session });
    this.setStack([{ name: 'drive' }]);
    session.start();
  }

  private showProblem(problem: StartProblem): void {
    this.setStack([{ name: 'permissionHelp', problem }]);
  }

  /** Emergency contacts stays open over the summary. */
  private showSummary(tripId: string): void {
    this.setStack([{ name: 'tripSummary', tripId }, ...this.getStackWithout('drive')]);
    this.store.setState({ session: null });
  }

  private getStackWithout(name: Route['name']): Route[] {
    return this.navigation.getState().stack.filter((route) => route.name !== name);
  }

  private setStack(stack: Route[]): void {
    this.navigation.setState({ stack });
  }
}
