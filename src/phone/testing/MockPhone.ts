import { Platform } from 'react-native';
import { Hardware, type PlatformName } from './Hardware';
import { MockAudio } from './libraries/MockAudio';
import { MockDetector } from './libraries/MockDetector';
import * as mockExpo from './libraries/mockExpo';
import { createMockFileSystem } from './libraries/MockFileSystem';
import { MockPermissions } from './libraries/MockPermissions';
import { MockScreen } from './libraries/MockScreen';
import { MockSensors } from './libraries/MockSensors';
import { MockSystem } from './libraries/MockSystem';
import { MockViews } from './libraries/MockViews';
import { MockVisionCamera } from './libraries/MockVisionCamera';
import { MockWorklets } from './libraries/MockWorklets';

const SYSTEM_VERSIONS = { android: 36, ios: '26.0' };

let currentPhone: MockPhone;

/** Every native library, mocked over one simulated phone. The libraries resolve to the newest instance. */
export class MockPhone {
  readonly hardware: Hardware;
  readonly camera: MockVisionCamera;
  readonly detector: MockDetector;
  readonly sensors: MockSensors;
  readonly system: MockSystem;
  readonly fileSystem: object;
  readonly worklets: MockWorklets;
  readonly audio = new MockAudio();
  readonly permissions = new MockPermissions();
  readonly screen = new MockScreen();
  readonly views = new MockViews();

  private constructor(platform: PlatformName) {
    this.hardware = new Hardware(platform);
    this.camera = new MockVisionCamera(this.hardware);
    this.detector = new MockDetector(this.hardware, this.camera);
    this.sensors = new MockSensors(this.hardware);
    this.system = new MockSystem(this.hardware);
    this.fileSystem = createMockFileSystem(this.hardware.files);
    this.worklets = new MockWorklets();
  }

  static install(platform: PlatformName): MockPhone {
    Platform.OS = platform;
    Object.defineProperty(Platform, 'Version', { value: SYSTEM_VERSIONS[platform], writable: true });
    // The adapters' error log also writes to the console; tests read the log.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    currentPhone = new MockPhone(platform);
    return currentPhone;
  }
}

function createDelegate(select: (phone: MockPhone) => object): object {
  return new Proxy(
    {},
    { get: (_, name) => name === '__esModule' || Reflect.get(select(currentPhone), name) },
  );
}

const LIBRARIES: Record<string, (phone: MockPhone) => object> = {
  '@mhpdev/react-native-speech': (phone) => phone.audio,
  'expo-asset': (phone) => phone.detector,
  'expo-audio': (phone) => phone.audio,
  'expo-brightness': (phone) => phone.screen,
  'expo-file-system': (phone) => phone.fileSystem,
  'expo-image': (phone) => phone.views,
  'expo-keep-awake': (phone) => phone.screen,
  'expo-localization': (phone) => phone.system,
  'expo-location': (phone) => phone.sensors,
  'expo-media-library': (phone) => phone.system,
  'expo-network': (phone) => phone.system,
  'expo-screen-orientation': (phone) => phone.screen,
  'expo-sensors': (phone) => phone.sensors,
  'expo-sharing': (phone) => phone.system,
  'expo-video': (phone) => phone.views,
  'react-native-fast-tflite': (phone) => phone.detector,
  'react-native-maps': (phone) => phone.views,
  'react-native-mmkv': (phone) => phone.system,
  'react-native-permissions': (phone) => phone.permissions,
  'react-native-vision-camera': (phone) => phone.camera,
  'react-native-vision-camera-resizer': (phone) => phone.detector,
  'react-native-vision-camera-worklets': () => ({ createWorkletRuntimeForThread: () => ({}) }),
  'react-native-worklets': (phone) => phone.worklets,
};

for (const [name, select] of Object.entries(LIBRARIES)) jest.doMock(name, () => createDelegate(select));
jest.doMock('expo', () => ({
  ...mockExpo,
  requireNativeModule: () => createDelegate((phone) => phone.system.deviceStatus),
}));

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
