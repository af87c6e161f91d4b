import type { Clock } from '../devices/Clock';
import type { FileStore } from '../devices/FileStore';
import type { Storage } from '../storage/openStorage';
import type { Timeline } from '../storage/Timeline';

export interface RecorderContext {
  clock: Clock;
  files: FileStore;
  storage: Storage;
}

export interface TripRecorderContext extends RecorderContext {
  tripId: string;
  timeline: Timeline;
}
