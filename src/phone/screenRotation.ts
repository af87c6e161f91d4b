import { getOrientationAsync, lockAsync, Orientation, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import { GRAVITY_MPS2 } from '../analysis/units';
import type { MotionSensor, Vector3 } from '../devices/MotionSensor';
import { waitForDelay } from './timers';

/** A sensor delivers its first sample within about 100 ms. */
const SAMPLE_TIMEOUT_MS = 300;
/** A phone within 30° of lying flat has no clear upper edge. */
const MIN_IN_PLANE_GRAVITY_MPS2 = GRAVITY_MPS2 / 2;
/** Both systems turn the screen in under half a second, and neither reports the end of a half turn. */
const TURN_POLL_INTERVAL_MS = 50;
const MAX_TURN_POLL_COUNT = 14;

function readAcceleration(motion: MotionSensor): Promise<Vector3 | null> {
  return new Promise((resolve) => {
    const finish = (accelMps2: Vector3 | null): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(accelMps2);
    };
    const timer = setTimeout(() => finish(null), SAMPLE_TIMEOUT_MS);
    const unsubscribe = motion.subscribe((sample) => finish(sample.accelMps2));
  });
}

/** Gravity tells the mount's orientation even when the user has switched auto-rotation off. */
export async function readMountOrientation(motion: MotionSensor): Promise<Orientation> {
  const up = await readAcceleration(motion);
  if (!up || Math.hypot(up.x, up.y) < MIN_IN_PLANE_GRAVITY_MPS2) return getOrientationAsync();
  if (Math.abs(up.x) > Math.abs(up.y)) {
    return up.x > 0 ? Orientation.LANDSCAPE_RIGHT : Orientation.LANDSCAPE_LEFT;
  }
  // An iPhone cannot show an app upside down.
  return up.y < 0 && Platform.OS === 'android' ? Orientation.PORTRAIT_DOWN : Orientation.PORTRAIT_UP;
}

function getLock(orientation: Orientation): OrientationLock {
  return {
    [Orientation.UNKNOWN]: OrientationLock.PORTRAIT_UP,
    [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
    [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
    [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
    [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
  }[orientation];
}

/** Resolves once the screen has turned, or when the system has declined to turn it. */
export async function lockScreenTo(orientation: Orientation): Promise<void> {
  await lockAsync(getLock(orientation));
  for (let pollCount = 0; pollCount < MAX_TURN_POLL_COUNT; pollCount++) {
    if ((await getOrientationAsync()) === orientation) return;
    await waitForDelay(TURN_POLL_INTERVAL_MS);
  }
}
