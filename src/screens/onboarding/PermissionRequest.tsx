import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PermissionName } from '../../devices/Permissions';
import { permissionMessages } from '../../i18n/messages/permissionMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { PermissionIllustration } from './PermissionIllustration';

export const PERMISSION_ORDER: PermissionName[] = ['location', 'camera', 'motion'];

interface PermissionRequestProps {
  name: PermissionName;
  status: 'idle' | 'requesting' | 'failed';
  onRequest(): void;
  onSkip(): void;
}

/** Gives the reason for a permission just before the system asks for it. */
export function PermissionRequest({ name, status, onRequest, onSkip }: PermissionRequestProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(permissionMessages);
  const { title, reason, note } = messages.requests[name];
  const { width, height } = useWindowDimensions();
  const isPortrait = height > width;
  const stepIndex = PERMISSION_ORDER.indexOf(name);
  const stepLabel = messages.getStepLabel(stepIndex + 1, PERMISSION_ORDER.length);
  useAnnouncement(`${stepLabel}, ${title}`);
  return (
    <Screen
      background="surface"
      footer={
        status === 'failed' ? (
          <>
            <InlineError message={messages.requestFailed} />
            <Button label={messages.skip} onPress={onSkip} />
          </>
        ) : (
          <Button label={messages.continue} isBusy={status === 'requesting'} onPress={onRequest} />
        )
      }
    >
      <View aria-hidden style={styles.progress}>
        {PERMISSION_ORDER.map((stepName, index) => (
          <View key={stepName} style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
        ))}
      </View>
      <View style={[styles.body, !isPortrait && styles.sideBySide]}>
        <PermissionIllustration name={name} style={isPortrait ? styles.picture : styles.sidePicture} />
        <View style={[styles.texts, isPortrait ? styles.textsUnderPicture : styles.textsBesidePicture]}>
          <Text variant="caption" weight="600" color="accent">
            {stepLabel}
          </Text>
          <Text variant="title1" role="heading">
            {title}
          </Text>
          <Text style={styles.reason}>{reason}</Text>
          <View style={styles.note}>
            <Icon icon={Info} color="textSecondary" size={20} />
            <Text variant="callout" color="textSecondary" style={styles.noteText}>
              {note}
            </Text>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { flexDirection: 'row', gap: 6, paddingVertical: SPACING.xl },
  bar: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.fill },
  reachedBar: { backgroundColor: colors.accent },
  body: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', gap: SPACING.xxl },
  picture: { flexGrow: 1, minHeight: 180, maxHeight: 380 },
  sidePicture: { width: '38%' },
  texts: { gap: SPACING.xs },
  // The height of the longest step, so that the picture keeps its size from step to step.
  textsUnderPicture: { minHeight: 220, marginTop: SPACING.xxl },
  textsBesidePicture: { flex: 1, justifyContent: 'center' },
  reason: { marginTop: SPACING.xs, lineHeight: 24 },
  note: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  noteText: { flex: 1 },
}));
