import type { PermissionName, Permissions, PermissionState } from '../../src/devices/Permissions';

type PermissionStates = Record<PermissionName, PermissionState>;

export class FakePermissions implements Permissions {
  readonly states: PermissionStates = { location: 'granted', camera: 'granted', motion: 'granted' };
  /** What the user chooses at the prompt, which appears only for an `undetermined` permission. */
  readonly answers: PermissionStates = { location: 'granted', camera: 'granted', motion: 'granted' };
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettingsPages: ('app' | 'locationServices')[] = [];

  /** The state of a fresh install. */
  setAllUndetermined(): void {
    this.states.location = 'undetermined';
    this.states.camera = 'undetermined';
    this.states.motion = 'undetermined';
  }

  async check(name: PermissionName): Promise<PermissionState> {
    return this.states[name];
  }

  async request(name: PermissionName): Promise<PermissionState> {
    this.requestedNames.push(name);
    if (this.states[name] === 'undetermined') this.states[name] = this.answers[name];
    return this.states[name];
  }

  async openSettings(page: 'app' | 'locationServices'): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
