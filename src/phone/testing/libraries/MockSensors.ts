import type { LocationObject, LocationOptions } from 'expo-location';
import type { AccelerometerMeasurement } from 'expo-sensors';
import { GRAVITY_MPS2 } from '../../../analysis/units';
import type { LocationFix } from '../../../devices/LocationProvider';
import type { MotionSample, Vector3 } from '../../../devices/MotionSensor';
import type { Hardware } from '../Hardware';
import { addListener } from './addListener';

/** expo-sensors and expo-location, with each platform's units, signs and clocks. */
export class MockSensors {
  /** How far the phone's wall clock is ahead of the satellite time that stamps fixes. */
  wallClockErrorMs = 0;
  iosAccuracy: 'full' | 'reduced' = 'full';

  readonly Accelerometer = this.createSensor((sample) => {
    const scale = (this.hardware.platform === 'ios' ? -1 : 1) / GRAVITY_MPS2;
    const { x, y, z } = sample.accelMps2;
    return { x: x * scale, y: y * scale, z: z * scale };
  });
  readonly Gyroscope = this.createSensor((sample) => sample.gyroRadps);

  readonly Accuracy = { BestForNavigation: 6 };
  readonly getForegroundPermissionsAsync = async (): Promise<object> => ({
    ios: { accuracy: this.iosAccuracy },
  });
  readonly hasServicesEnabledAsync = jest.fn(async () => true);
  readonly watchPositionAsync = jest.fn(
    async (_: LocationOptions, listener: (location: LocationObject) => void) =>
      addListener<LocationFix>(this.hardware.location, (fix) => listener(this.convertFix(fix))),
  );

  constructor(private readonly hardware: Hardware) {}

  private createSensor(read: (sample: MotionSample) => Vector3 | null): {
    setUpdateInterval: jest.Mock;
    addListener(listener: (measurement: AccelerometerMeasurement) => void): { remove(): void };
  } {
    return {
      setUpdateInterval: jest.fn(),
      addListener: (listener) =>
        addListener(this.hardware.motion, (sample) => {
          const vector = read(sample);
          const uncountedMs = this.hardware.platform === 'ios' ? this.hardware.sleepTimeMs : 0;
          if (vector) listener({ ...vector, timestamp: (sample.timestampMs - uncountedMs) / 1000 });
        }),
    };
  }

  private convertFix(fix: LocationFix): LocationObject {
    const unknown = this.hardware.platform === 'ios' ? -1 : 0;
    const ageMs = this.hardware.clock.getTimestampMs() - fix.timestampMs;
    return {
      timestamp: Date.now() - ageMs - this.wallClockErrorMs,
      coords: {
        latitude: fix.lat,
        longitude: fix.lon,
        accuracy: fix.accuracyM,
        speed: fix.speedMps ?? unknown,
        heading: fix.headingDeg ?? unknown,
        altitude: null,
        altitudeAccuracy: null,
      },
    };
  }
}
