import type { LocationFix } from '../../../src/devices/LocationProvider';
import type { MotionSample } from '../../../src/devices/MotionSensor';
import { SimulatedVehicle, type VehicleOptions } from './SimulatedVehicle';

function createVehicle(options?: Partial<VehicleOptions>) {
  const samples: MotionSample[] = [];
  const fixes: LocationFix[] = [];
  const vehicle = new SimulatedVehicle(
    { noiseScale: 0, ...options },
    { onMotionSample: (sample) => samples.push(sample), onFix: (fix) => fixes.push(fix) },
  );
  return { vehicle, samples, fixes };
}

function expectVector(x: number, y: number, z: number) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1), z: expect.closeTo(z, 1) };
}

test('the sample rate does not depend on the length of the steps', () => {
  const { vehicle, samples } = createVehicle({ motionRateHz: 30 });
  for (let step = 0; step < 250; step++) vehicle.advance(8);
  expect(samples).toHaveLength(60);
});

test('an upright phone reads gravity on +Y and acceleration on -Z', () => {
  const { vehicle, samples } = createVehicle();
  vehicle.advance(10, { accelMps2: 2 });
  expect(samples[0]?.accelMps2).toEqual(expectVector(0, 9.8, -2));
});

test('a landscape phone in a left turn reads gravity and yaw on +X and the turn on +Y', () => {
  const { vehicle, samples } = createVehicle({
    speedMps: 10,
    mount: { yawDeg: 0, pitchDeg: 0, rollDeg: 90 },
  });
  vehicle.advance(10, { yawRateRadps: 0.3 });
  expect(samples[0]).toMatchObject({
    accelMps2: expectVector(9.8, 3, 0),
    gyroRadps: expectVector(0.3, 0, 0),
  });
});

test('the speed in a fix lags the vehicle', () => {
  const { vehicle, fixes } = createVehicle({ speedLagMs: 1500 });
  vehicle.advance(4001, { accelMps2: 2 });
  expect(fixes.at(-1)?.speedMps).toBeCloseTo(5);
});

test('braking ends at rest', () => {
  const { vehicle } = createVehicle({ speedMps: 10 });
  vehicle.advance(5000, { accelMps2: -5 });
  expect(vehicle).toMatchObject({ speedMps: 0, distanceM: expect.closeTo(10) });
});
