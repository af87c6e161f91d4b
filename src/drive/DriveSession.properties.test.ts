import fc from 'fast-check';
import {
  deviceCommand,
  type DriveCommand,
  fixCommand,
  frameCommand,
  motionCommand,
  restoreDevices,
  timeCommand,
} from './testing/driveCommands';
import { startTestDrive, type TestDrive } from './testing/startTestDrive';

const SEED = 2027;
const RUN_COUNT = 12;
const SPEED_KMH = 54;
/** Longer than the heat's cooldown, which is the slowest recovery. */
const RECOVERY_S = 70;

const anyCommand = fc.oneof(motionCommand, fixCommand, frameCommand, deviceCommand);

/** Applies random sequences of `command` to a drive at `SPEED_KMH`, restores the devices, and calls `check`. */
function checkSequences(command: fc.Arbitrary<DriveCommand>, check: (drive: TestDrive) => Promise<void>) {
  const sequence = fc.array(fc.oneof({ weight: 3, arbitrary: command }, timeCommand), {
    maxLength: 25,
    size: 'max',
  });
  const property = fc.asyncProperty(sequence, async (commands) => {
    const drive = await startTestDrive({ speedKmh: SPEED_KMH });
    drive.session.store.subscribe(({ speedKmh, leadDistanceM, timeGapS, savingRemainingS }) => {
      const readouts = [speedKmh, leadDistanceM, timeGapS, savingRemainingS];
      if (readouts.some((value) => !Number.isFinite(value ?? 0)))
        throw new Error(`The readouts are ${readouts}.`);
    });
    await drive.advanceS(3);
    for (const { apply } of commands) await apply(drive);
    restoreDevices(drive);
    await check(drive);
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

describe.each([
  ['motion samples', motionCommand],
  ['fixes', fixCommand],
  ['frames', frameCommand],
  ['device events', deviceCommand],
  ['inputs of every kind', anyCommand],
])('after any sequence of %s', (_name, command) => {
  test('the session measures, warns and buffers again', () =>
    checkSequences(command, async ({ session, car, advanceS }) => {
      await advanceS(RECOVERY_S);
      await car.run([{ durationS: 4, leadDistanceM: 9 }]);

      const { speedKmh, ...state } = session.store.getState();
      expect(state).toMatchObject({ phase: 'running', alert: 'closeFollow', recorder: 'ready' });
      expect(Math.abs(speedKmh! - SPEED_KMH)).toBeLessThanOrEqual(3);
    }));

  test('the trip is stored whole, and every record is valid and lies within it', () =>
    checkSequences(command, async ({ session: { tripId }, storage, stop }) => {
      await stop();

      const trip = storage.trips.getRecord(tripId)!;
      const points = storage.trips.readRoute(tripId).getDisplayPoints();
      const events = storage.trips.getEvents(tripId);
      const clips = storage.clips.listForTrip(tripId);
      const pointTimes = points.map(({ t }) => t);
      const times = [...pointTimes, ...events.map(({ t }) => t), ...clips.map(({ triggerAt }) => triggerAt)];
      expect(trip.state).toBe('finished');
      // Storage refuses an invalid record, and logs it.
      expect(storage.problems.list().filter(({ message }) => /invalid/i.test(message))).toEqual([]);
      expect(times.filter((time) => time < trip.startedAt || time > trip.endedAt!)).toEqual([]);
      expect(pointTimes).toEqual([...pointTimes].sort());
      expect(events.filter(({ magnitude }) => magnitude <= 0)).toEqual([]);
      expect(clips.filter(({ state }) => state === 'saving')).toEqual([]);
    }));
});

test('stopping after any sequence releases every timer, sensor and the camera', () =>
  checkSequences(anyCommand, async ({ devices, car, stop, advanceS }) => {
    car.stop();
    await stop();
    await advanceS(20);

    expect(devices.clock.timerCount).toBe(0);
    expect(devices.motion.listenerCount + devices.location.listenerCount).toBe(0);
    expect(devices.camera.isOpen).toBe(false);
  }));
