import type { StoreApi } from 'zustand/vanilla';
import type { FileStore } from '../devices/FileStore';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { ClipRepository } from './ClipRepository';
import { openSettings, type SettingsStorage } from './openSettings';
import { ProblemLog } from './ProblemLog';
import { RecordStore } from './RecordStore';
import { KEYS } from './storageLayout';
import { TripIndex } from './TripIndex';
import { createIndexEntry } from './TripIndexEntry';
import { TripRepository } from './TripRepository';
import type { TripTotals } from './TripSummary';

const FORMAT_VERSION = 1;

export interface StorageUsage extends Pick<
  TripTotals,
  'tripCount' | 'clipCount' | 'clipBytes' | 'routeBytes'
> {
  freeBytes: number;
}

export interface Storage extends SettingsStorage {
  trips: TripRepository;
  clips: ClipRepository;
  /** Changes after each write that screens should show; not for a running trip's progress. */
  revision: Pick<StoreApi<number>, 'getState' | 'getInitialState' | 'subscribe'>;
  problems: ProblemLog;
  getUsage(): StorageUsage;
}

/** A later version of the app wrote the data. Nothing has been changed, and updating the app opens it. */
export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`The stored format version is ${storedVersion}; this app reads up to ${FORMAT_VERSION}.`);
    this.name = 'NewerFormatError';
  }
}

/**
 * Opens the app's data and completes the writes that a kill interrupted. Throws `NewerFormatError`; a write
 * that fails here is reported in `problems` and repeated at the next launch.
 */
export function openStorage(keyValues: KeyValueStore, files: FileStore): Storage {
  const problems = new ProblemLog();
  checkFormatVersion(keyValues, problems);
  const records = new RecordStore(keyValues, problems);
  const index = new TripIndex(records, (tripId) => createIndexEntry(records, files, tripId));
  const clips = new ClipRepository(records, files, index);
  const trips = new TripRepository(records, files, index, clips);
  problems.attempt(KEYS.deletingClipIds, () => clips.repair());
  problems.attempt(KEYS.deletingTripIds, () => trips.repair());
  problems.attempt(KEYS.staleIndexTripIds, () => index.repair());

  function getUsage(): StorageUsage {
    const { tripCount, clipCount, clipBytes, routeBytes } = trips.getTotals();
    return { tripCount, clipCount, clipBytes, routeBytes, freeBytes: files.getFreeBytes() };
  }

  return { ...openSettings(records), trips, clips, revision: index.revision, problems, getUsage };
}

function checkFormatVersion(keyValues: KeyValueStore, problems: ProblemLog): void {
  const text = keyValues.get(KEYS.formatVersion);
  if (text === null) {
    problems.attempt(KEYS.formatVersion, () => keyValues.set(KEYS.formatVersion, String(FORMAT_VERSION)));
  } else if (Number(text) > FORMAT_VERSION) {
    throw new NewerFormatError(Number(text));
  } else if (Number(text) !== FORMAT_VERSION) {
    // Each record is validated anyway, so a damaged version need not lock the driver out.
    problems.reportDamage(KEYS.formatVersion, `"${text}" is not a format version.`);
  }
}
