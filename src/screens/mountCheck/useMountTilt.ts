import { useEffect, useState } from 'react';
import { getMountTilt, type MountTilt } from '../../analysis/motion/getMountTilt';
import { useServices } from '../../app/ServicesContext';

/** Averages out the vibration of an idling engine. */
const AVERAGING_MS = 400;

/** Null until the motion sensor has reported. */
export function useMountTilt(isActive: boolean): MountTilt | null {
  const { motion } = useServices().devices;
  const [tilt, setTilt] = useState<MountTilt | null>(null);
  useEffect(() => {
    if (!isActive) return undefined;
    let sum = { x: 0, y: 0, z: 0 };
    let startMs: number | null = null;
    return motion.subscribe(({ timestampMs, accelMps2: { x, y, z } }) => {
      sum = { x: sum.x + x, y: sum.y + y, z: sum.z + z };
      startMs ??= timestampMs;
      if (timestampMs - startMs < AVERAGING_MS) return;
      setTilt(getMountTilt(sum));
      sum = { x: 0, y: 0, z: 0 };
      startMs = null;
    });
  }, [isActive, motion]);
  return tilt;
}
