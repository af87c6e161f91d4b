import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { CONTROL_FONT_SCALE, DriveControl } from './DriveControl';
import { useDriveSession, useDriveState } from './DriveSessionContext';
import { ProgressRing } from './ProgressRing';

const CLIP_DURATION_S = 20;
const LAYOUTS = {
  column: { discSize: 96, titleVariant: 'title1' },
  row: { discSize: 68, titleVariant: 'title2' },
  /** Beside Dismiss on Emergency contacts. */
  small: { discSize: 40, titleVariant: 'headline' },
} as const;

interface RecordButtonProps {
  layout: keyof typeof LAYOUTS;
  style: StyleProp<ViewStyle>;
}

export function RecordButton({ layout, style }: RecordButtonProps): ReactElement {
  const session = useDriveSession();
  const styles = useStyles();
  const messages = useMessages(driveMessages);
  const recorder = useDriveState((state) => state.recorder);
  const hasClipLocation = useDriveState((state) => state.hasClipLocation);
  const { discSize, titleVariant } = LAYOUTS[layout];
  const isSaving = recorder === 'saving';
  const isAvailable = recorder === 'ready' || recorder === 'filling';
  const title = isSaving ? messages.savingClip : messages.record;
  const hint = isSaving && !hasClipLocation ? messages.noClipLocation : messages.recorderHints[recorder];
  return (
    <DriveControl
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => session.record()}
      style={[styles[layout], isSaving && styles.saving, style]}
    >
      {isSaving ? (
        <SavingRing size={discSize} />
      ) : (
        <View style={[styles.ring, { width: discSize, height: discSize, padding: discSize / 16 }]}>
          <View style={[styles.disc, !isAvailable && styles.unavailableDisc]} />
        </View>
      )}
      <View style={layout === 'column' ? styles.centredLabels : styles.labels}>
        <Text variant={titleVariant} weight="600" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
          {title}
        </Text>
        {layout !== 'small' && (
          <Text
            variant={layout === 'column' ? 'body' : 'callout'}
            color={isSaving ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {hint}
          </Text>
        )}
      </View>
    </DriveControl>
  );
}

/** Starts half full, because the 10 s before the trigger are already recorded. */
function SavingRing({ size }: { size: number }): ReactElement {
  const remainingS = useDriveState((state) => state.savingRemainingS ?? 0);
  const unit = useMessages(driveMessages).seconds;
  return (
    <ProgressRing
      size={size}
      strokeWidth={size / 13}
      progress={1 - remainingS / CLIP_DURATION_S}
      color="danger"
    >
      <Text
        weight="600"
        isTabular
        maxFontSizeMultiplier={1}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {Math.ceil(remainingS)}
        <Text weight="600" maxFontSizeMultiplier={1} style={{ fontSize: size / 5, lineHeight: size / 2 }}>
          {unit}
        </Text>
      </Text>
    </ProgressRing>
  );
}

const useStyles = createStyles((colors) => ({
  column: { flexDirection: 'column', gap: SPACING.md, borderRadius: RADIUS.large },
  row: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  small: {},
  saving: { backgroundColor: colors.dangerSoft },
  ring: { borderWidth: 3, borderRadius: RADIUS.round, borderColor: colors.text },
  disc: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.dangerFill },
  unavailableDisc: { backgroundColor: colors.outline },
  labels: { flexShrink: 1 },
  centredLabels: { alignItems: 'center', gap: 2 },
}));
