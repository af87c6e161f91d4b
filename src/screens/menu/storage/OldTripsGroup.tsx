import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../app/ServicesContext';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { formatDate } from '../../../i18n/dateFormatters';
import { storageMessages } from '../../../i18n/messages/storageMessages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useMessages } from '../../../i18n/useMessages';
import { formatIso } from '../../../storage/Timeline';
import { SegmentedRow } from '../SegmentedRow';
import { RowConfirmation } from './RowConfirmation';

const AGES = [
  { name: 'month', dayCount: 30 },
  { name: 'quarter', dayCount: 90 },
  { name: 'year', dayCount: 365 },
] as const;

type Age = (typeof AGES)[number];

interface Deletion {
  status: 'confirming' | 'deleting' | 'failed' | 'cancelled' | 'deleted';
  cutoffIso: string;
  tripCount: number;
}

export function OldTripsGroup(): ReactElement {
  const { devices, storage } = useServices();
  const messages = useMessages(storageMessages);
  const language = useLanguage();
  // The longest age is the default, because it deletes the least.
  const [age, setAge] = useState<Age>(AGES[2]);
  const [deletion, setDeletion] = useState<Deletion | null>(null);

  // Midnight, so that the date in the confirmation is exact.
  const cutoff = new Date(devices.clock.getEpochMs());
  cutoff.setDate(cutoff.getDate() - age.dayCount);
  cutoff.setHours(0, 0, 0, 0);
  const cutoffIso = formatIso(cutoff.getTime());
  const tripCount = storage.trips.findDeletableIds(cutoffIso).length;

  async function deleteTrips(confirmed: Deletion): Promise<void> {
    setDeletion({ ...confirmed, status: 'deleting' });
    // The spinner must be drawn first: thousands of deletions block the thread.
    await devices.clock.yieldToEventLoop();
    try {
      setDeletion({
        ...confirmed,
        status: 'deleted',
        tripCount: storage.trips.deleteOlderThan(confirmed.cutoffIso),
      });
    } catch {
      setDeletion({ ...confirmed, status: 'failed' });
    }
  }

  return (
    <View>
      <Group title={messages.deleteHeading} footnote={messages.deleteNote}>
        <SegmentedRow
          label={messages.olderThan}
          options={AGES.map((value) => ({ value, label: messages.ages[value.name] }))}
          value={age}
          onChange={setAge}
        />
        <View>
          <Row
            title={messages.deleteOld}
            titleColor="danger"
            value={messages.getTripCount(tripCount)}
            trailing={null}
            isDisabled={tripCount === 0}
            onPress={() => setDeletion({ status: 'confirming', cutoffIso, tripCount })}
          />
          {deletion?.status === 'deleted' && (
            <RowConfirmation message={messages.getDeletedMessage(deletion.tripCount)} />
          )}
        </View>
      </Group>
      {deletion && (
        <ConfirmSheet
          isVisible={deletion.status !== 'cancelled' && deletion.status !== 'deleted'}
          title={messages.getDeleteTitle(deletion.tripCount)}
          message={messages.getDeleteMessage(formatDate(deletion.cutoffIso, language))}
          errorMessage={deletion.status === 'failed' ? messages.deleteFailed : null}
          isBusy={deletion.status === 'deleting'}
          onConfirm={() => void deleteTrips(deletion)}
          onCancel={() => setDeletion({ ...deletion, status: 'cancelled' })}
        />
      )}
    </View>
  );
}
