import type { Devices } from '../devices/Devices';

export type StartProblem =
  'locationDenied' | 'locationApproximate' | 'locationOff' | 'noGpsHardware' | 'tooHot' | 'storageFailed';

/** What prevents a drive from starting, if anything. Shows no system prompt. */
export async function findStartProblem({
  location,
  permissions,
  status,
}: Devices): Promise<StartProblem | null> {
  const serviceState = await location.getServiceState();
  if (serviceState === 'noGpsHardware') return 'noGpsHardware';
  if (serviceState === 'off') return 'locationOff';
  const permissionState = await permissions.check('location');
  if (permissionState === 'approximate') return 'locationApproximate';
  if (permissionState !== 'granted') return 'locationDenied';
  return status.thermalState.get() === 'critical' ? 'tooHot' : null;
}
