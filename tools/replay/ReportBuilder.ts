import type { FakeDevices } from '../../dev/fakes/createFakeDevices';
import type { DriveListener } from '../../src/drive/DriveListener';
import type { Storage } from '../../src/storage/openStorage';
import type { Clip } from '../../src/storage/recordSchemas';
import { sortByTimestamp } from '../recording/timestamps';
import type { Report, ReportedClip } from './Report';

export interface ReplayResult {
  report: Report;
  /** The bytes of each clip, by its `filePath` in the report. */
  clipFiles: Map<string, Uint8Array>;
}

/** Collects what the driver was told during a trip, and afterwards what was stored. */
export class ReportBuilder {
  private readonly alerts: Report['alerts'] = [];
  private readonly leadSamples: Report['leadSamples'] = [];
  private readonly emergencyContactsTimestampsMs: number[] = [];

  readonly listener: DriveListener = {
    onAlert: (type, timestampMs) => this.alerts.push({ type, timestampMs }),
    onObservation: ({ timestampMs, lead }) =>
      this.leadSamples.push({ timestampMs, distanceM: lead?.distanceM ?? null }),
    onEmergencyContacts: (timestampMs) => this.emergencyContactsTimestampsMs.push(timestampMs),
  };

  constructor(
    private readonly devices: FakeDevices,
    private readonly storage: Storage,
  ) {}

  build(tripId: string): ReplayResult {
    const { trips, clips } = this.storage;
    const clipFiles = new Map<string, Uint8Array>();
    const reportedClips = clips.listForTrip(tripId).map((clip, index) => {
      const filePath = clip.state === 'failed' ? null : `clip-${index + 1}.mp4`;
      if (filePath) clipFiles.set(filePath, this.devices.files.readFile(clip.filePath));
      return this.describeClip(clip, filePath);
    });
    const events = trips
      .getEvents(tripId)
      .map(({ type, t, magnitude }) => ({ type, timestampMs: this.toTimestampMs(t), magnitude }));
    const report = {
      trip: this.describeTrip(tripId),
      diagnosis: this.describeDiagnosis(tripId),
      events: sortByTimestamp(events),
      alerts: this.alerts,
      clips: reportedClips,
      emergencyContactsTimestampsMs: this.emergencyContactsTimestampsMs,
      leadSamples: this.leadSamples,
    };
    return { report, clipFiles };
  }

  private describeTrip(tripId: string): Report['trip'] {
    const record = this.storage.trips.getRecord(tripId);
    if (!record) throw new Error(`The session stored no readable record for trip ${tripId}.`);
    const { distanceM, durationS, state, diagnosisId } = record;
    const interruptions = record.interruptions.map(({ reason, startAt, endAt }) => ({
      reason,
      startMs: this.toTimestampMs(startAt),
      endMs: endAt === null ? null : this.toTimestampMs(endAt),
    }));
    return { distanceM, durationS, state, diagnosisId, interruptions };
  }

  private describeDiagnosis(tripId: string): Report['diagnosis'] {
    const diagnosis = this.storage.trips.getDiagnosis(tripId);
    if (!diagnosis) return null;
    const { total, speed, accel, brake, steer, distance } = diagnosis;
    return { total, speed, accel, brake, steer, distance };
  }

  private describeClip(
    { cause, state, triggerAt, startAt, endAt }: Clip,
    filePath: string | null,
  ): ReportedClip {
    return {
      cause,
      state,
      triggerMs: this.toTimestampMs(triggerAt),
      startMs: this.toTimestampMs(startAt),
      endMs: this.toTimestampMs(endAt),
      filePath,
    };
  }

  private toTimestampMs(isoTime: string): number {
    return Date.parse(isoTime) - this.devices.clock.startEpochMs;
  }
}
