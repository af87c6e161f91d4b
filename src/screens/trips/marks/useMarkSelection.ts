import { useCallback, useState } from 'react';
import { useServices } from '../../../app/ServicesContext';
import type { MarkSelection, TripMark } from './TripMark';

/** Pressing a clip opens it; pressing another mark selects it, or deselects it. */
export function useMarkSelection(): MarkSelection {
  const { navigation } = useServices();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const onMarkPress = useCallback(
    ({ type, id }: TripMark) => {
      if (type === 'clip') navigation.push({ name: 'clipPlayer', clipId: id });
      else setSelectedId((previousId) => (previousId === id ? null : id));
    },
    [navigation],
  );
  return { selectedId, onMarkPress };
}
