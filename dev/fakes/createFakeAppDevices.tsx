import { View } from 'react-native';
import type { Devices } from '../../src/devices/Devices';
import type { NativeViews } from '../../src/devices/NativeViews';
import { createFakeDevices, type FakeDevices } from './createFakeDevices';
import { FakeDiagnostics } from './FakeDiagnostics';
import { FakeExternalApps } from './FakeExternalApps';
import { FakePermissions } from './FakePermissions';

export interface FakeAppDevices extends FakeDevices, Omit<Devices, keyof FakeDevices> {
  permissions: FakePermissions;
  externalApps: FakeExternalApps;
  diagnostics: FakeDiagnostics;
}

/** Each view carries its props, so that a test can find it by `testID` and fire its events. */
const INERT_VIEWS: NativeViews = {
  CameraPreview: () => <View testID="camera-preview" />,
  Basemap: null,
  VideoPlayer: (props) => <View testID="video-player" {...props} ref={undefined} />,
  VideoThumbnail: (props) => <View testID="video-thumbnail" {...props} />,
};

/** Everything that `<App>` needs, with every permission granted. */
export function createFakeAppDevices(overrides: Partial<FakeAppDevices> = {}): FakeAppDevices {
  return {
    permissions: new FakePermissions(),
    externalApps: new FakeExternalApps(),
    diagnostics: new FakeDiagnostics(),
    views: INERT_VIEWS,
    ...createFakeDevices(overrides),
  };
}
