import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { BottomSheet } from '../../components/BottomSheet';
import { InlineConfirmation } from '../../components/InlineConfirmation';
import { InlineError } from '../../components/InlineError';
import { ButtonBar } from '../../components/trip/ButtonBar';
import { hasVideo } from '../../components/trip/getClipStatus';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import type { ClipRecording } from './readClipRecording';
import { ShareOptions } from './ShareOptions';

type ExportStatus = 'idle' | 'exporting' | 'saved' | 'permissionDenied' | 'failed';

/** Share and Export, with the outcome of the last export above them. */
export function ClipActions({ recording }: { recording: ClipRecording }): ReactElement {
  const { devices, storage } = useServices();
  const messages = useMessages(clipMessages);
  const [exportStatus, setExportStatus] = useState<ExportStatus>('idle');
  const [isSharing, setIsSharing] = useState(false);
  const { clip, status } = recording;

  function exportVideo(): void {
    setExportStatus('exporting');
    devices.externalApps.saveVideoToPhotoLibrary(clip.filePath).then(setExportStatus, (error: unknown) => {
      storage.problems.reportFailure(clip.filePath, error);
      setExportStatus('failed');
    });
  }

  const settingsAction = {
    label: messages.openSettings,
    onPress: () => void devices.permissions.openSettings('app'),
  };
  return (
    <>
      {exportStatus === 'saved' && (
        <InlineConfirmation message={messages.exported} color="accent" style={styles.outcome} />
      )}
      {exportStatus === 'failed' && <InlineError message={messages.exportFailed} style={styles.outcome} />}
      {exportStatus === 'permissionDenied' && (
        <InlineError message={messages.exportDenied} action={settingsAction} style={styles.outcome} />
      )}
      <ButtonBar
        buttons={[
          {
            label: messages.share,
            icon: Share,
            variant: 'secondary',
            isDisabled: status === 'saving',
            onPress: () => setIsSharing(true),
          },
          {
            label: messages.export,
            icon: Download,
            isDisabled: !hasVideo(status),
            isBusy: exportStatus === 'exporting',
            onPress: exportVideo,
          },
        ]}
      />
      <BottomSheet isVisible={isSharing} onClose={() => setIsSharing(false)}>
        <ShareOptions recording={recording} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: SPACING.screenMargin, paddingTop: SPACING.md },
});
