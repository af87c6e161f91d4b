import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RecordNotFound } from '../../components/trip/RecordNotFound';
import { useStorageQuery } from '../../components/trip/useStorageQuery';
import { formatDate, formatTimeWithSeconds } from '../../i18n/dateFormatters';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import type { Storage } from '../../storage/openStorage';
import { getClipKey } from '../../storage/storageLayout';
import { ClipActions } from './ClipActions';
import { ClipPlayback } from './ClipPlayback';
import { readClipRecording } from './readClipRecording';

export function ClipPlayerScreen({ clipId }: { clipId: string }): ReactElement {
  const { devices, storage, navigation } = useServices();
  const language = useLanguage();
  const messages = useMessages(clipMessages);
  const { clipTitles } = useMessages(tripMessages);
  const { joinDayAndTime } = useMessages(historyMessages);
  const [deletion, setDeletion] = useState<'confirming' | 'failed' | null>(null);
  const recording = useStorageQuery(
    useCallback((source: Storage) => readClipRecording(source, devices.files, clipId), [clipId, devices]),
  );
  if (!recording) return <RecordNotFound title={messages.notFoundTitle} message={messages.notFoundMessage} />;

  function deleteClip(): void {
    if (storage.problems.attempt(getClipKey(clipId), () => storage.clips.delete(clipId))) navigation.pop();
    else setDeletion('failed');
  }

  const { clip, status } = recording;
  const time = joinDayAndTime(formatDate(clip.triggerAt, language), formatTimeWithSeconds(clip.triggerAt));
  // The recorder would write a clip that is being saved again.
  const deleteButton = status !== 'saving' && (
    <IconButton
      icon={Trash}
      label={messages.deleteClip}
      color="danger"
      onPress={() => setDeletion('confirming')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={<ScreenHeader title={clipTitles[clip.cause]} subtitle={time} trailing={deleteButton} />}
    >
      <ClipPlayback key={status} recording={recording} footer={<ClipActions recording={recording} />} />
      <ConfirmSheet
        isVisible={deletion !== null}
        title={messages.deleteTitle}
        message={messages.getDeleteMessage(time)}
        errorMessage={deletion === 'failed' ? messages.deleteFailed : null}
        onConfirm={deleteClip}
        onCancel={() => setDeletion(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: '100%' } });
