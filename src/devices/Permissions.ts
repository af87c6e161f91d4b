export type PermissionName = 'location' | 'camera' | 'motion';

/** `undetermined` can be requested; `denied` only changes in the system settings. `approximate` is for location. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'approximate';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  /** Shows the system prompt where the system allows it. */
  request(name: PermissionName): Promise<PermissionState>;
  /** Opens the app's page in the system settings, or the page with the location switch. */
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
}
