import { getForegroundPermissionsAsync } from 'expo-location';
import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionState } from '../devices/Permissions';

type Statuses = Partial<Record<Permission, PermissionStatus>>;

function getSystemPermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return { location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA], motion: [IOS.MOTION] }[name];
  }
  // Android ignores a request for fine location that lacks coarse location. Its motion sensors need no grant.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  return { location, camera: [ANDROID.CAMERA], motion: [] }[name];
}

/** react-native-permissions' own check demands a purpose string for a prompt that this app never shows. */
async function isAccuracyReduced(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).ios?.accuracy === 'reduced';
}

async function getState(name: PermissionName, statuses: Statuses): Promise<PermissionState> {
  const values = Object.values(statuses);
  if (values.every((status) => status === 'granted')) {
    const hasAccuracySetting = name === 'location' && Platform.OS === 'ios';
    return hasAccuracySetting && (await isAccuracyReduced()) ? 'approximate' : 'granted';
  }
  if (values.includes('granted')) return 'approximate';
  // The library's `denied` means that the system can still prompt.
  return values.includes('denied') ? 'undetermined' : 'denied';
}

export const phonePermissions: Permissions = {
  check: async (name) => getState(name, await checkMultiple(getSystemPermissions(name))),

  async request(name) {
    const state = await getState(name, await requestMultiple(getSystemPermissions(name)));
    // Android allows a second prompt after a refusal, but this request's answer is still no.
    return state === 'undetermined' ? 'denied' : state;
  },

  openSettings(page) {
    // iOS has no public link to its location switch.
    return page === 'locationServices' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
