import type { NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import type { Configuration } from 'react-native-mmkv';
import { FakeStream } from '../../../../dev/fakes/FakeStream';
import type { DeviceStatusModule } from '../../../../modules/device-status/deviceStatus';
import type { Hardware } from '../Hardware';
import { addListener } from './addListener';

/** The device-status module, `AppState`, MMKV, and Expo's network, locale, sharing and media libraries. */
export class MockSystem {
  thermalLevel = 0;
  isInCall = false;
  languageCodes = ['en'];
  network: NetworkState = { isInternetReachable: true };
  readonly networkChanges = new FakeStream<NetworkState>();
  readonly records = new Map<string, string>();
  private readonly appStateChanges = new FakeStream<AppStateStatus>();

  readonly deviceStatus = {
    getElapsedTimeMs: () => this.hardware.clock.getTimestampMs(),
    getSleepTimeMs: () => this.hardware.sleepTimeMs,
    yieldToEventLoop: async () => undefined,
    getThermalLevel: () => this.thermalLevel,
    isInCall: () => this.isInCall,
    hasGps: jest.fn(() => true),
    canShowMap: jest.fn(() => true),
    getFieldOfViewDeg: jest.fn<number | null, []>(() => this.hardware.fieldOfViewDeg),
    getFreeBytes: () => this.hardware.files.getFreeBytes(),
    excludeFromBackup: jest.fn(),
  } satisfies DeviceStatusModule;

  readonly createMMKV = jest.fn<object, [Configuration]>(() => ({
    getString: (key: string) => this.records.get(key),
    set: (key: string, value: string) => void this.records.set(key, value),
    remove: (key: string) => this.records.delete(key),
    getAllKeys: () => [...this.records.keys()],
  }));
  readonly getLocales = (): object[] => this.languageCodes.map((languageCode) => ({ languageCode }));
  readonly getNetworkStateAsync = async (): Promise<NetworkState> => this.network;
  readonly addNetworkStateListener = (listener: (state: NetworkState) => void): object =>
    addListener(this.networkChanges, listener);
  readonly shareAsync = jest.fn(async () => undefined);
  readonly requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
  readonly Asset = { create: jest.fn(async () => undefined) };

  constructor(private readonly hardware: Hardware) {
    AppState.currentState = 'active';
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_, listener) => addListener(this.appStateChanges, listener));
  }

  setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    this.appStateChanges.emit(state);
  }
}
