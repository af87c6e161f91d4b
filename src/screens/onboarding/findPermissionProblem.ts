import { findStartProblem } from '../../app/findStartProblem';
import type { Devices } from '../../devices/Devices';
import type { PermissionName } from '../../devices/Permissions';
import type { PermissionProblem } from '../../navigation/Route';

/** What the user should know about one permission now. A refused motion permission blocks nothing. */
export async function findPermissionProblem(
  name: PermissionName,
  devices: Devices,
): Promise<PermissionProblem | null> {
  if (name === 'location') return findStartProblem(devices);
  const isCameraRefused = name === 'camera' && (await devices.permissions.check(name)) !== 'granted';
  return isCameraRefused ? 'cameraDenied' : null;
}
