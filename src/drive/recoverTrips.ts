import type { DriveDevices } from '../devices/Devices';
import { recoverClips } from '../recorder/recoverClips';
import type { Storage } from '../storage/openStorage';
import type { Clip } from '../storage/recordSchemas';
import { formatIso } from '../storage/Timeline';
import type { ImpactReference } from './DriveListener';
import { saveEndedTrip } from './saveEndedTrip';

/** What was kept of the work that the last process left unfinished. */
interface RecoveryReport {
  tripIds: string[];
  clips: Clip[];
  /** The last impact of those trips and clips, for which Emergency contacts opens. */
  impact: ImpactReference | null;
}

/** Run at launch, before any drive starts. Rejects when storage fails; the next launch then tries again. */
export async function recoverTrips(
  { clock, files }: Pick<DriveDevices, 'clock' | 'files'>,
  storage: Storage,
): Promise<RecoveryReport> {
  const clips = await recoverClips({ files, storage, clock });
  const tripIds = storage.trips.getUnfinishedIds();
  const impacts = [
    ...tripIds
      .flatMap((tripId) => storage.trips.getEvents(tripId))
      .filter((event) => event.type === 'impact')
      .map((event) => ({ tripId: event.tripId, at: event.t })),
    // A clip can be the only record of an impact whose event failed to be written.
    ...[...clips, ...tripIds.flatMap((tripId) => storage.clips.listForTrip(tripId))]
      .filter((clip) => clip.cause === 'impact')
      .map((clip) => ({ tripId: clip.tripId, at: clip.triggerAt })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  for (const tripId of tripIds) {
    const record = storage.trips.getRecord(tripId);
    if (!record) continue;
    const endedAt = formatIso(Date.parse(record.startedAt) + record.durationS * 1000);
    saveEndedTrip(storage, { ...record, state: 'interrupted', endedAt });
  }
  return { tripIds, clips, impact: impacts.at(-1) ?? null };
}
