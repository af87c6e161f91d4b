import { type ReactElement, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import { formatDay, formatTime, type Instant } from '../../i18n/dateFormatters';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { getTripKey } from '../../storage/storageLayout';
import { ConfirmSheet } from '../ConfirmSheet';

interface DeleteTripSheetProps {
  isVisible: boolean;
  tripId: string;
  /** Null when the record is too damaged to tell. */
  startedAt: Instant | null;
  clipCount: number;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteTripSheet(props: DeleteTripSheetProps): ReactElement {
  const { isVisible, tripId, startedAt, clipCount, onDeleted, onCancel } = props;
  const { storage } = useServices();
  const language = useLanguage();
  const messages = useMessages(tripMessages);
  const { joinDayAndTime } = useMessages(historyMessages);
  const [hasFailed, setHasFailed] = useState(false);
  const name =
    startedAt === null ? null : joinDayAndTime(formatDay(startedAt, language), formatTime(startedAt));

  function deleteTrip(): void {
    const isDeleted = storage.problems.attempt(getTripKey(tripId), () => storage.trips.delete(tripId));
    setHasFailed(!isDeleted);
    if (isDeleted) onDeleted();
  }

  function cancelDeletion(): void {
    setHasFailed(false);
    onCancel();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={messages.deleteTitle}
      message={messages.getDeleteMessage(name, clipCount)}
      errorMessage={hasFailed ? messages.deleteFailed : null}
      onConfirm={deleteTrip}
      onCancel={cancelDeletion}
    />
  );
}
