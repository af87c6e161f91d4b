import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { deviceStatus } from '../../modules/device-status/deviceStatus';
import type { ObservableValue, Unsubscribe } from '../devices/Subscription';
import type { SystemStatus, ThermalState } from '../devices/SystemStatus';
import type { ErrorLog } from './ErrorLog';

/** Android before 12 reports no change of call state. This notices a call within its first ring. */
const CALL_POLL_INTERVAL_MS = 500;
/** A phone takes minutes to pass from one thermal state to the next. */
const THERMAL_POLL_INTERVAL_MS = 2_000;

/** By system level; higher levels are critical. Android's are none, light, moderate and severe. */
const ANDROID_THERMAL_STATES: ThermalState[] = ['nominal', 'nominal', 'fair', 'serious'];
const IOS_THERMAL_STATES: ThermalState[] = ['nominal', 'fair', 'serious'];

function getThermalState(): ThermalState {
  const states = Platform.OS === 'ios' ? IOS_THERMAL_STATES : ANDROID_THERMAL_STATES;
  return states[deviceStatus.getThermalLevel()] ?? 'critical';
}

/** `watch` calls its argument whenever the value may have changed. */
function createObservable<Value>(
  get: () => Value,
  watch: (check: () => void) => Unsubscribe,
): ObservableValue<Value> {
  return {
    get,
    subscribe(listener) {
      let lastValue = get();
      return watch(() => {
        const value = get();
        if (value === lastValue) return;
        lastValue = value;
        listener(value);
      });
    },
  };
}

function watchAppState(check: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

function createPolledObservable<Value>(get: () => Value, intervalMs: number): ObservableValue<Value> {
  return createObservable(get, (check) => {
    const timer = setInterval(check, intervalMs);
    // Timers stop in the background, which is where answering a call puts the app.
    const stopWatchingAppState = watchAppState(check);
    return () => {
      clearInterval(timer);
      stopWatchingAppState();
    };
  });
}

function createOnlineObservable(errorLog: ErrorLog): ObservableValue<boolean> {
  const store = createStore(() => true);
  const update = (network: NetworkState): void => store.setState(network.isInternetReachable !== false);
  addNetworkStateListener(update);
  // Android sends no event when the app starts without a network.
  getNetworkStateAsync().then(update, (error) => errorLog.add('Network state', error));
  return createObservable(store.getState, store.subscribe);
}

export function createSystemStatus(errorLog: ErrorLog): SystemStatus {
  return {
    thermalState: createPolledObservable(getThermalState, THERMAL_POLL_INTERVAL_MS),
    isInCall: createPolledObservable(() => deviceStatus.isInCall(), CALL_POLL_INTERVAL_MS),
    // iOS is `inactive` under Control Centre or a system prompt, where the camera keeps running.
    isInForeground: createObservable(() => AppState.currentState !== 'background', watchAppState),
    isOnline: createOnlineObservable(errorLog),
  };
}
