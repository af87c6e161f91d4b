import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { MarkRow } from './marks/MarkRow';
import type { TripMark } from './marks/TripMark';

const MAX_ROW_COUNT = 3;

interface SummaryClipsProps {
  marks: TripMark[];
  onMarkPress(mark: TripMark): void;
}

/** The trip's last clips, which are one tap away after an incident. */
export function SummaryClips({ marks, onMarkPress }: SummaryClipsProps): ReactElement | null {
  const messages = useMessages(tripMessages);
  const clipMarks = marks.filter(({ type }) => type === 'clip');
  if (clipMarks.length === 0) return null;
  return (
    <View>
      <Text variant="headline" role="heading">
        {messages.clips}
      </Text>
      <View style={styles.rows}>
        {clipMarks.slice(-MAX_ROW_COUNT).map((mark, index) => (
          <MarkRow
            key={mark.id}
            mark={mark}
            isSelected={false}
            hasSeparator={index > 0}
            onPress={onMarkPress}
          />
        ))}
      </View>
      {clipMarks.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary">
          {messages.getMoreClipsLabel(clipMarks.length - MAX_ROW_COUNT)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.screenMargin } });
