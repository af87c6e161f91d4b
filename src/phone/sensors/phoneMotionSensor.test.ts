import type { MotionSample } from '../../devices/MotionSensor';
import { PLATFORMS, type PlatformName } from '../testing/Hardware';
import { startPhone } from '../testing/startPhone';

function subscribe(platform: PlatformName) {
  const { phone, devices } = startPhone(platform);
  const samples: MotionSample[] = [];
  const unsubscribe = devices.motion.subscribe((sample) => samples.push(sample));
  const nowMs = devices.clock.getTimestampMs();
  const emit = (sample: Partial<MotionSample>) =>
    phone.hardware.motion.emit({
      timestampMs: nowMs,
      accelMps2: { x: 1, y: 9.8, z: -2 },
      gyroRadps: null,
      ...sample,
    });
  return { phone, samples, unsubscribe, nowMs, emit };
}

test.each(PLATFORMS)('on %s the upward axis reads +9.8 m/s² at rest', (platform) => {
  const { samples, emit } = subscribe(platform);
  emit({ accelMps2: { x: 1, y: 9.8, z: -2 } });
  expect(samples[0]?.accelMps2).toEqual({
    x: expect.closeTo(1),
    y: expect.closeTo(9.8),
    z: expect.closeTo(-2),
  });
});

test.each(PLATFORMS)(
  'on %s a sample keeps its measurement time, although the phone has slept',
  (platform) => {
    const { samples, nowMs, emit } = subscribe(platform);
    emit({ timestampMs: nowMs - 30 });
    expect(samples[0]?.timestampMs).toBeCloseTo(nowMs - 30);
  },
);

test.each([
  [490, expect.objectContaining({ x: 0.1, y: 0.2, z: 0.3 })],
  [510, null],
])('a gyroscope reading that is %i ms old gives the rate %j', (ageMs, expectedRate) => {
  const { samples, nowMs, emit } = subscribe('android');
  emit({ timestampMs: nowMs - ageMs, gyroRadps: { x: 0.1, y: 0.2, z: 0.3 } });
  emit({ timestampMs: nowMs });
  expect(samples[1]?.gyroRadps).toEqual(expectedRate);
});

test.each([
  ['android', 5],
  ['ios', 10],
] as const)('%s is asked for a sample every %i ms', (platform, intervalMs) => {
  const { phone } = subscribe(platform);
  expect(phone.sensors.Accelerometer.setUpdateInterval).toHaveBeenCalledWith(intervalMs);
});

test('unsubscribing stops both sensors', () => {
  const { phone, unsubscribe } = subscribe('ios');
  unsubscribe();
  expect(phone.hardware.motion.listenerCount).toBe(0);
});
