import type { Trip } from './readTrip';

type TripNotice = 'interrupted' | 'overheated' | 'unfinished' | 'damaged';

/** What the driver should know about how the trip ended and what is left of it. */
export function findTripNotices({
  record,
  hasDamagedData,
}: Pick<Trip, 'record' | 'hasDamagedData'>): TripNotice[] {
  const notices: TripNotice[] = [];
  // No trip can be opened during a drive, so this one ended without its last write.
  if (record?.state === 'recording') notices.push('unfinished');
  if (record?.state === 'interrupted') {
    const last = record.interruptions.at(-1);
    notices.push(last?.reason === 'heat' && last.endAt === record.endedAt ? 'overheated' : 'interrupted');
  }
  if (hasDamagedData) notices.push('damaged');
  return notices;
}
