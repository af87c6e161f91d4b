import { Accuracy, hasServicesEnabledAsync, watchPositionAsync, type LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import { deviceStatus } from '../../../modules/device-status/deviceStatus';
import type { LocationFix, LocationProvider } from '../../devices/LocationProvider';
import type { ErrorLog } from '../ErrorLog';
import { phoneClock } from '../phoneClock';

/** A fix this soon after the previous one is live, not cached. */
const MAX_LIVE_INTERVAL_MS = 5_000;
/** A live fix arrives within this time. More means that the wall clock disagrees with satellite time. */
const MAX_LIVE_AGE_MS = 1_000;

function getAgeMs(location: LocationObject, previous: LocationObject | null): number {
  const ageMs = Math.max(0, phoneClock.getEpochMs() - location.timestamp);
  const intervalMs = location.timestamp - (previous?.timestamp ?? -Infinity);
  const isLive = intervalMs > 0 && intervalMs <= MAX_LIVE_INTERVAL_MS;
  return isLive ? Math.min(ageMs, MAX_LIVE_AGE_MS) : ageMs;
}

/** iOS marks an unknown value as negative. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertLocation(location: LocationObject, previous: LocationObject | null): LocationFix {
  const { latitude, longitude, speed, heading, accuracy } = location.coords;
  const isHeadingMissing = Platform.OS === 'android' && heading === 0;
  return {
    timestampMs: phoneClock.getTimestampMs() - getAgeMs(location, previous),
    lat: latitude,
    lon: longitude,
    speedMps: getKnownValue(speed),
    headingDeg: isHeadingMissing ? null : getKnownValue(heading),
    accuracyM: getKnownValue(accuracy) ?? Infinity,
  };
}

export function createLocationProvider(errorLog: ErrorLog): LocationProvider {
  const logError = (error: unknown): void => errorLog.add('Location', error);
  return {
    async getServiceState() {
      if (!deviceStatus.hasGps()) return 'noGpsHardware';
      return (await hasServicesEnabledAsync()) ? 'on' : 'off';
    },

    subscribe(listener) {
      let isSubscribed = true;
      let previous: LocationObject | null = null;
      const subscription = watchPositionAsync(
        // Android's settings dialog would cover a drive and pause it.
        { accuracy: Accuracy.BestForNavigation, distanceInterval: 0, mayShowUserSettingsDialog: false },
        (location) => {
          if (isSubscribed) listener(convertLocation(location, previous));
          previous = location;
        },
        logError,
      ).catch(logError);
      return () => {
        isSubscribed = false;
        void subscription.then((watch) => watch?.remove());
      };
    },
  };
}
