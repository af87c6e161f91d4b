import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Note } from '../../components/trip/Note';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useMessages } from '../../i18n/useMessages';
import { findTripNotices } from './findTripNotices';
import type { Trip } from './readTrip';

export function TripNotices({ trip }: { trip: Trip }): ReactElement {
  const { notices } = useMessages(tripMessages);
  return (
    <>
      {findTripNotices(trip).map((notice) => (
        <Note key={notice} icon={TriangleAlert} tone="caution" message={notices[notice]} />
      ))}
    </>
  );
}
