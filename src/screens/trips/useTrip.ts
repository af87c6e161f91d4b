import { useCallback } from 'react';
import { useStorageQuery } from '../../components/trip/useStorageQuery';
import type { Storage } from '../../storage/openStorage';
import { readTrip, type Trip } from './readTrip';

export function useTrip(tripId: string): Trip | null {
  return useStorageQuery(useCallback((storage: Storage) => readTrip(storage, tripId), [tripId]));
}
