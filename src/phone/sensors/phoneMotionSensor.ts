import { Accelerometer, Gyroscope, type GyroscopeMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import { GRAVITY_MPS2 } from '../../analysis/units';
import type { MotionSensor } from '../../devices/MotionSensor';
import { convertSensorTimestamp } from '../phoneClock';

/** iOS delivers at most 100 Hz. Android passes samples more than this far apart: 100 to 166 Hz. */
const ACCELEROMETER_INTERVAL_MS = { android: 5, ios: 10 };
/** A car turns slowly compared with this. */
const GYROSCOPE_INTERVAL_MS = 10;
/** Android's slowest delivery is 5 Hz. A rate older than this comes from a gyroscope that has stopped. */
const MAX_GYROSCOPE_AGE_S = 0.5;

/** Emits one sample for each accelerometer reading, with the latest gyroscope reading. */
export const phoneMotionSensor: MotionSensor = {
  subscribe(listener) {
    const isIos = Platform.OS === 'ios';
    // Both report g on the same axes, but at rest iOS reads -1 on the upward axis and Android +1.
    const accelScale = isIos ? -GRAVITY_MPS2 : GRAVITY_MPS2;
    let rotation: GyroscopeMeasurement | null = null;

    Gyroscope.setUpdateInterval(GYROSCOPE_INTERVAL_MS);
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS[isIos ? 'ios' : 'android']);
    const gyroscope = Gyroscope.addListener((measurement) => {
      rotation = measurement;
    });
    const accelerometer = Accelerometer.addListener(({ x, y, z, timestamp }) => {
      listener({
        timestampMs: convertSensorTimestamp(timestamp * 1000),
        accelMps2: { x: x * accelScale, y: y * accelScale, z: z * accelScale },
        gyroRadps: rotation && timestamp - rotation.timestamp <= MAX_GYROSCOPE_AGE_S ? rotation : null,
      });
    });
    return () => {
      accelerometer.remove();
      gyroscope.remove();
    };
  },
};
