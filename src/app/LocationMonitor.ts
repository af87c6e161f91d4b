import { createStore } from 'zustand/vanilla';
import { SpeedLock } from '../analysis/location/SpeedLock';
import { EgoEstimator } from '../analysis/motion/EgoEstimator';
import type { Facility } from '../content/facilities/Facility';
import { findNearbyFacility } from '../content/facilities/findNearbyFacility';
import { findRegion } from '../content/regions/findRegion';
import type { Region } from '../content/regions/Region';
import type { Devices } from '../devices/Devices';
import type { LocationFix } from '../devices/LocationProvider';
import type { Unsubscribe } from '../devices/Subscription';
import type { DriveState } from '../drive/DriveState';
import { LOCATION_TIMEOUT_MS, SensorWatchdog } from '../drive/SensorWatchdog';
import { DEFAULT_SETTINGS } from '../storage/settingsSchema';
import type { DriveController } from './DriveController';

const TICK_INTERVAL_MS = 1_000;
/** A prefecture needs no precise fix, such as the first one indoors, but a cached one may be from elsewhere. */
const MAX_REGION_FIX_AGE_MS = 60_000;

export interface LocationMonitorState {
  /** The last accepted fix, which is out of date unless `hasFix`. */
  position: LocationFix | null;
  hasFix: boolean;
  /** Location is permitted and switched on. */
  isLocationAvailable: boolean;
  region: Region | null;
  /** A facility to offer now: never while moving, and once for each facility and launch. */
  nearbyFacility: { facility: Facility; distanceM: number } | null;
  /** Above 5 km/h outside a drive. */
  isLocked: boolean;
}

const WITHOUT_FIX = { hasFix: false, nearbyFacility: null, isLocked: false };

/** Follows the phone's position outside a drive, while the app is in front. */
export class LocationMonitor {
  readonly store = createStore<LocationMonitorState>(() => ({
    ...WITHOUT_FIX,
    position: null,
    isLocationAvailable: false,
    region: null,
  }));
  /** By name, because each carriageway of a service area is a facility of its own. */
  private readonly dismissedFacilityNames = new Set<string>();
  private readonly speedLock = new SpeedLock('idle');
  private isStarted = false;
  private stopTracking: Unsubscribe | null = null;

  constructor(
    private readonly devices: Devices,
    private readonly drive: DriveController,
  ) {}

  start(): Unsubscribe {
    const subscriptions = [
      this.devices.status.isInForeground.subscribe(() => void this.refresh()),
      this.drive.store.subscribe((state, previous) => {
        if (previous.session && !state.session) this.adoptDriveState(previous.session.store.getState());
        void this.refresh();
      }),
    ];
    this.isStarted = true;
    void this.refresh();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.isStarted = false;
      this.updateTracking();
    };
  }

  /** Reads the permission and the location switch again. */
  async refresh(): Promise<void> {
    const { permissions, location } = this.devices;
    const [permissionState, serviceState] = await Promise.all([
      permissions.check('location'),
      location.getServiceState(),
    ]);
    this.store.setState({ isLocationAvailable: permissionState === 'granted' && serviceState === 'on' });
    this.updateTracking();
  }

  dismissFacility(): void {
    const { nearbyFacility } = this.store.getState();
    if (nearbyFacility) this.dismissedFacilityNames.add(nearbyFacility.facility.name);
    this.store.setState({ nearbyFacility: null });
  }

  /** A drive can end in a tunnel: the lock must hold, and Emergency contacts must not show where it began. */
  private adoptDriveState({ position, isLocked }: DriveState): void {
    if (isLocked) this.speedLock.lock(this.devices.clock.getTimestampMs());
    if (!position) return;
    this.store.setState({ position });
    this.publishRegion(findRegion(position));
  }

  private updateTracking(): void {
    const isNeeded =
      this.isStarted &&
      this.store.getState().isLocationAvailable &&
      this.devices.status.isInForeground.get() &&
      this.drive.store.getState().session === null;
    if (isNeeded) {
      this.stopTracking ??= this.startTracking();
    } else if (this.stopTracking) {
      this.stopTracking();
      this.stopTracking = null;
      this.store.setState(WITHOUT_FIX);
    }
  }

  private startTracking(): Unsubscribe {
    const { clock, location } = this.devices;
    const ignore = (): void => {};
    const estimator = new EgoEstimator(DEFAULT_SETTINGS, {
      onRouteFix: ignore,
      onManoeuvre: ignore,
      onShock: ignore,
    });
    const publish = (): void => {
      const timestampMs = clock.getTimestampMs();
      const isLocked = this.speedLock.update(estimator.getState(timestampMs), timestampMs);
      this.publishPosition(estimator.getPosition(timestampMs), isLocked);
    };
    const watchdog = new SensorWatchdog(location, clock, LOCATION_TIMEOUT_MS, (fix, timestampMs) => {
      estimator.addFix(fix, timestampMs);
      if (timestampMs - fix.timestampMs <= MAX_REGION_FIX_AGE_MS) this.publishRegion(findRegion(fix));
      publish();
    });
    const tick = (): void => {
      cancelTick = clock.setTimer(TICK_INTERVAL_MS, tick);
      watchdog.check();
      publish();
    };
    let cancelTick = clock.setTimer(TICK_INTERVAL_MS, tick);
    watchdog.start();
    return () => {
      cancelTick();
      watchdog.stop();
    };
  }

  /** A stray fix, such as (0, 0), does not clear the region. */
  private publishRegion(region: Region | null): void {
    if (region && region.code !== this.store.getState().region?.code) this.store.setState({ region });
  }

  private publishPosition(position: LocationFix | null, isLocked: boolean): void {
    const previous = this.store.getState();
    // Driving off answers the prompt. Otherwise it stays as first shown, so its distance does not jitter.
    if (isLocked) this.dismissFacility();
    const nearbyFacility = isLocked ? null : (previous.nearbyFacility ?? this.findNewFacility(position));
    this.store.setState({
      position: position ?? previous.position,
      hasFix: position !== null,
      isLocked,
      nearbyFacility,
    });
  }

  private findNewFacility(position: LocationFix | null): LocationMonitorState['nearbyFacility'] {
    const nearby = position && findNearbyFacility(position);
    return nearby && !this.dismissedFacilityNames.has(nearby.facility.name) ? nearby : null;
  }
}
