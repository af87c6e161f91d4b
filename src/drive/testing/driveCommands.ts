import fc from 'fast-check';
import type { Vector3 } from '../../devices/MotionSensor';
import type { TestDrive } from './startTestDrive';

/** One input to a running drive. fast-check prints `description` in a counterexample. */
export interface DriveCommand {
  description: unknown[];
  apply(drive: TestDrive): unknown;
}

const NON_FINITE = [NaN, Infinity, -Infinity];

/** Mostly plausible, so that a faulty value is not hidden by another that gets the whole sample rejected. */
function createNumber(min: number, max: number): fc.Arbitrary<number> {
  return fc.oneof(
    {
      weight: 12,
      arbitrary: fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000),
    },
    { weight: 1, arbitrary: fc.constantFrom(...NON_FINITE, 0, -1, 1e-300, 1e9, -1e9, 1e300, -1e300) },
  );
}

function createVector(limit: number): fc.Arbitrary<Vector3> {
  const component = createNumber(-limit, limit);
  return fc.record({ x: component, y: component, z: component });
}

function createCommand<Value>(
  name: string,
  value: fc.Arbitrary<Value>,
  apply: (drive: TestDrive, value: Value) => unknown,
): fc.Arbitrary<DriveCommand> {
  return value.map((drawn) => ({ description: [name, drawn], apply: (drive) => apply(drive, drawn) }));
}

/** A run of inputs. The first is `offsetMs` from now; an `intervalMs` of 0 repeats it, and a negative one reverses time. */
const timing = fc.record({
  offsetMs: fc.oneof(
    { weight: 4, arbitrary: fc.integer({ min: -200, max: 50 }) },
    {
      weight: 1,
      arbitrary: fc.constantFrom(...NON_FINITE, -60_000, -2000, 2000, 60_000, 1.8e12, -1.8e12, 1e18, -1e18),
    },
  ),
  intervalMs: fc.constantFrom(5, 100, 1000, 0, -5),
  count: fc.integer({ min: 1, max: 12 }),
});

function createInputCommand<Input>(
  name: string,
  input: fc.Arbitrary<Input>,
  emit: (drive: TestDrive, input: Input & { timestampMs: number }) => void,
): fc.Arbitrary<DriveCommand> {
  return createCommand(
    name,
    fc.tuple(input, timing),
    async (drive, [drawn, { offsetMs, intervalMs, count }]) => {
      const startMs = drive.devices.clock.getTimestampMs() + offsetMs;
      for (let index = 0; index < count; index++) {
        emit(drive, { ...drawn, timestampMs: startMs + index * intervalMs });
        await drive.devices.clock.advanceBy(Math.max(0, intervalMs));
      }
    },
  );
}

const box = fc.record({
  left: createNumber(0.2, 0.5),
  top: createNumber(0.4, 0.5),
  right: createNumber(0.48, 0.8),
  bottom: createNumber(0.48, 0.8),
});

export const motionCommand = createInputCommand(
  'motion',
  fc.record({ accelMps2: createVector(40), gyroRadps: fc.option(createVector(3)) }),
  ({ devices }, sample) => devices.motion.emit(sample),
);

export const fixCommand = createInputCommand(
  'fix',
  fc.record({
    lat: createNumber(-0.0003, 0.0003),
    lon: createNumber(-0.0003, 0.0003),
    speedMps: fc.option(createNumber(0, 45)),
    headingDeg: fc.option(createNumber(0, 360)),
    accuracyM: createNumber(1, 60),
  }),
  ({ devices, car: { vehicle } }, fix) =>
    devices.location.emit({
      ...fix,
      lat: vehicle.position.lat + fix.lat,
      lon: vehicle.position.lon + fix.lon,
    }),
);

export const frameCommand = createInputCommand(
  'frame',
  fc.record({
    detections: fc.array(
      fc.record({
        box,
        vehicleClass: fc.constantFrom('car', 'truck', 'motorcycle'),
        confidence: createNumber(0.3, 1),
      }),
      { maxLength: 3 },
    ),
    analysedArea: fc.oneof(
      { weight: 5, arbitrary: fc.constant({ left: 0, top: 0, right: 1, bottom: 1 }) },
      box,
    ),
    image: fc.option(fc.record({ meanLuminance: createNumber(0, 1), contrast: createNumber(0, 0.5) })),
  }),
  ({ devices }, frame) => devices.camera.emitFrame(frame),
);

/** Time passes, and the simulated car's own sensors fall silent or return. */
export const timeCommand = fc.oneof(
  createCommand('advanceS', fc.constantFrom(0, 0.1, 1, 3, 11), (drive, durationS) =>
    drive.advanceS(durationS),
  ),
  createCommand(
    'sensors',
    fc.record({ hasFixes: fc.boolean(), hasMotion: fc.boolean(), hasFrames: fc.boolean() }),
    ({ car }, flags) => Object.assign(car, flags),
  ),
);

const fault = fc.constantFrom(null, new Error('Injected fault.'));

export const deviceCommand = fc.oneof(
  createCommand('record', fc.constant(null), ({ session }) => session.record()),
  createCommand('impactG', fc.constantFrom(2, 3, 8), ({ car }, magnitudeG) => car.injectImpact(magnitudeG)),
  createCommand('isInCall', fc.boolean(), ({ devices }, value) => devices.status.isInCall.set(value)),
  createCommand('isInForeground', fc.boolean(), ({ devices }, value) =>
    devices.status.isInForeground.set(value),
  ),
  createCommand('thermalState', fc.constantFrom('nominal', 'fair', 'serious'), ({ devices }, value) =>
    devices.status.thermalState.set(value),
  ),
  createCommand('cameraTaken', fc.constant(null), ({ devices }) => devices.camera.interrupt()),
  createCommand('cameraError', fault, ({ devices }, error) => (devices.camera.openError = error)),
  createCommand('speakerError', fault, ({ devices }, error) => (devices.speaker.error = error)),
  createCommand('fileError', fault, ({ devices }, error) => (devices.files.writeError = error)),
  createCommand('keyValueError', fault, ({ devices }, error) => (devices.keyValues.writeError = error)),
  createCommand(
    'freeBytes',
    fc.constantFrom(0, 1e8, 1e10),
    ({ devices }, bytes) => (devices.files.freeBytes = bytes),
  ),
  createCommand(
    'wallClockJumpMs',
    fc.constantFrom(-1e10, 1e10),
    ({ devices }, jumpMs) => (devices.clock.startEpochMs += jumpMs),
  ),
);

/** Undoes every lasting effect of the commands. */
export function restoreDevices({ devices, car }: TestDrive): void {
  Object.assign(car, { hasFixes: true, hasMotion: true, hasFrames: true });
  devices.camera.openError =
    devices.speaker.error =
    devices.files.writeError =
    devices.keyValues.writeError =
      null;
  devices.files.freeBytes = 1e10;
  devices.status.isInCall.set(false);
  devices.status.isInForeground.set(true);
  devices.status.thermalState.set('nominal');
}
