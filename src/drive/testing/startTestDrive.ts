import { createFakeDevices, type FakeDevices } from '../../../dev/fakes/createFakeDevices';
import { SimulatedDrive } from '../../../dev/simulation/SimulatedDrive';
import type { AlertType } from '../../analysis/alerts/alertTable';
import { KMH_PER_MPS } from '../../analysis/units';
import { openStorage, type Storage } from '../../storage/openStorage';
import type { Settings } from '../../storage/settingsSchema';
import { DriveSession } from '../DriveSession';

interface TestDriveOptions {
  speedKmh?: number;
  settings?: Partial<Settings>;
  isCameraPermitted?: boolean;
  /** Runs before the session starts. */
  arrange?(devices: FakeDevices): void;
}

export interface TestDrive {
  devices: FakeDevices;
  storage: Storage;
  session: DriveSession;
  car: SimulatedDrive;
  alerts: AlertType[];
  emergencyTimestampsMs: number[];
  emergencyExpiryTimestampsMs: number[];
  advanceS(durationS: number): Promise<void>;
  /** Stops the session and lets its writes finish. */
  stop(): Promise<void>;
}

/** A running session on fake devices, in a simulated car. */
export async function startTestDrive(options: TestDriveOptions = {}): Promise<TestDrive> {
  const { speedKmh = 0, settings = {}, isCameraPermitted = true } = options;
  const devices = createFakeDevices();
  options.arrange?.(devices);
  const storage = openStorage(devices.keyValues, devices.files);
  storage.updateSettings(settings);
  const alerts: AlertType[] = [];
  const emergencyTimestampsMs: number[] = [];
  const emergencyExpiryTimestampsMs: number[] = [];
  const session = new DriveSession(
    { devices, storage, isCameraPermitted },
    {
      onAlert: (type) => alerts.push(type),
      onEmergencyContacts: (timestampMs) => emergencyTimestampsMs.push(timestampMs),
      onEmergencyContactsExpired: () => emergencyExpiryTimestampsMs.push(devices.clock.getTimestampMs()),
    },
  );
  const car = new SimulatedDrive(devices, { speedMps: speedKmh / KMH_PER_MPS, motionRateHz: 50 });
  const advanceS = (durationS: number): Promise<void> => devices.clock.advanceBy(durationS * 1000);
  const stop = async (): Promise<void> => {
    await Promise.all([session.stop(), advanceS(2)]);
  };
  session.start();
  await advanceS(0);
  return {
    devices,
    storage,
    session,
    car,
    alerts,
    emergencyTimestampsMs,
    emergencyExpiryTimestampsMs,
    advanceS,
    stop,
  };
}
