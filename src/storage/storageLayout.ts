/** Every key and path of format 1. Changing one needs a new format version and a migration. */

export const TRIP_KEY_PREFIX = 'trip/';
export const CLIP_KEY_PREFIX = 'clip/';

export const KEYS = {
  formatVersion: 'formatVersion',
  settings: 'settings',
  indexMonths: 'indexMonths',
  unfinishedTripIds: 'unfinishedTripIds',
  staleIndexTripIds: 'staleIndexTripIds',
  savingClipIds: 'savingClipIds',
  deletingTripIds: 'deletingTripIds',
  deletingClipIds: 'deletingClipIds',
};

export const getIndexKey = (month: string): string => `index/${month}`;
export const getTripKey = (tripId: string): string => TRIP_KEY_PREFIX + tripId;
export const getOutlineKey = (tripId: string): string => `outline/${tripId}`;
export const getDiagnosisKey = (tripId: string): string => `diagnosis/${tripId}`;
export const getEventsKey = (tripId: string, chunkIndex: number): string => `events/${tripId}/${chunkIndex}`;
export const getClipIdsKey = (tripId: string): string => `clipIds/${tripId}`;
export const getClipKey = (clipId: string): string => CLIP_KEY_PREFIX + clipId;

const ROUTES_DIRECTORY = 'routes';
export const CLIPS_DIRECTORY = 'clips';
export const BUFFER_DIRECTORY = 'buffer';

export const getRoutePath = (tripId: string): string => `${ROUTES_DIRECTORY}/${tripId}.route`;
export const getClipVideoPath = (clipId: string): string => `${CLIPS_DIRECTORY}/${clipId}.mp4`;
export const getClipTracePath = (clipId: string): string => `${CLIPS_DIRECTORY}/${clipId}.trace`;
export const getBufferDirectory = (tripId: string): string => `${BUFFER_DIRECTORY}/${tripId}`;
