import type { Permission, PermissionStatus } from 'react-native-permissions';

type Statuses = Partial<Record<Permission, PermissionStatus>>;

/** react-native-permissions, on a fresh install. */
export class MockPermissions {
  readonly statuses: Statuses = {};
  /** The user grants every permission that is not listed here. */
  readonly answers: Statuses = {};
  readonly promptedPermissions: Permission[] = [];

  readonly PERMISSIONS = {
    ANDROID: {
      ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
      ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
      CAMERA: 'android.permission.CAMERA',
    },
    IOS: {
      CAMERA: 'ios.permission.CAMERA',
      LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
      MOTION: 'ios.permission.MOTION',
    },
  };
  readonly checkMultiple = async (permissions: Permission[]): Promise<Statuses> =>
    Object.fromEntries(permissions.map((permission) => [permission, this.checkStatus(permission)]));
  readonly requestMultiple = async (permissions: Permission[]): Promise<Statuses> => {
    for (const permission of permissions.filter((other) => (this.statuses[other] ?? 'denied') === 'denied')) {
      this.promptedPermissions.push(permission);
      this.statuses[permission] = this.answers[permission] ?? 'granted';
    }
    return Object.fromEntries(permissions.map((permission) => [permission, this.statuses[permission]]));
  };

  refuseLocation(): void {
    this.answers['android.permission.ACCESS_COARSE_LOCATION'] = 'blocked';
    this.answers['android.permission.ACCESS_FINE_LOCATION'] = 'blocked';
    this.answers['ios.permission.LOCATION_WHEN_IN_USE'] = 'blocked';
  }

  private checkStatus(permission: Permission): PermissionStatus {
    const status = this.statuses[permission] ?? 'denied';
    // Android reveals that a permission is blocked only in answer to a request.
    return status === 'blocked' && permission.startsWith('android.') ? 'denied' : status;
  }
}
