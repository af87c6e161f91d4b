import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { hasVideo } from '../../components/trip/getClipStatus';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createClipReport } from './createClipReport';
import type { ClipRecording } from './readClipRecording';

/** The content of the sheet. It stays open after sharing, because an insurer needs both the video and the text. */
export function ShareOptions({ recording }: { recording: ClipRecording }): ReactElement {
  const styles = useStyles();
  const { devices, storage } = useServices();
  const messages = useMessages(clipMessages);
  const [hasFailed, setHasFailed] = useState(false);
  const report = createClipReport(recording, useLanguage());
  const { filePath } = recording.clip;
  const canShareVideo = hasVideo(recording.status);

  function reportOutcome(sharing: Promise<void>): void {
    setHasFailed(false);
    sharing.catch((error: unknown) => {
      storage.problems.reportFailure(filePath, error);
      setHasFailed(true);
    });
  }

  return (
    <View style={styles.options}>
      <Text variant="title3" role="heading">
        {messages.shareTitle}
      </Text>
      <View style={styles.report}>
        <Text variant="caption" selectable>
          {report}
        </Text>
      </View>
      {hasFailed && <InlineError message={messages.shareFailed} />}
      {canShareVideo && (
        <Button
          icon={Video}
          label={messages.shareVideo}
          onPress={() => reportOutcome(devices.externalApps.shareVideo(filePath))}
        />
      )}
      <Button
        variant={canShareVideo ? 'secondary' : 'primary'}
        icon={FileText}
        label={messages.shareDetails}
        onPress={() => reportOutcome(devices.externalApps.shareText(report))}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  options: { gap: SPACING.buttonGap },
  report: {
    marginVertical: SPACING.xs,
    padding: 14,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
}));
