import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ImpactReference } from '../../drive/DriveListener';
import { formatTime } from '../../i18n/dateFormatters';
import { emergencyMessages } from '../../i18n/messages/emergencyMessages';
import { useMessages } from '../../i18n/useMessages';
import type { Clip } from '../../storage/recordSchemas';
import { SPACING } from '../../theme/metrics';
import { MAX_CALLS_FONT_SCALE } from './CallButtons';

/** Says what became of the footage of the impact. */
export function ImpactStatus({ impact }: { impact: ImpactReference }): ReactElement {
  const { storage } = useServices();
  const { clipStatuses } = useMessages(emergencyMessages);
  useStore(storage.revision);
  const state = findImpactClip(storage.clips.listForTrip(impact.tripId), impact.at)?.state ?? 'failed';
  const color = state === 'saved' ? 'accent' : 'caution';
  return (
    <View role="status" style={styles.status}>
      <Icon icon={state === 'saved' ? CircleCheck : TriangleAlert} color={color} size={20} />
      <Text color={color} weight="500" maxFontSizeMultiplier={MAX_CALLS_FONT_SCALE} style={styles.label}>
        {clipStatuses[state](formatTime(impact.at))}
      </Text>
    </View>
  );
}

/** The clip that the impact triggered, or one that was already running when it happened. */
function findImpactClip(clips: Clip[], impactAt: string): Clip | undefined {
  return clips.findLast(
    (clip) => clip.triggerAt === impactAt || (clip.triggerAt < impactAt && impactAt <= clip.endAt),
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
