import type { PermissionName, Permissions, PermissionState } from '../devices/Permissions';

/** Shows the system prompt only when the user has not answered it yet. */
export async function requestWhenUndetermined(
  permissions: Permissions,
  name: PermissionName,
): Promise<PermissionState> {
  const state = await permissions.check(name);
  return state === 'undetermined' ? permissions.request(name) : state;
}
