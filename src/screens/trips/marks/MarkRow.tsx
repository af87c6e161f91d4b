import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../app/ServicesContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getClipStatus, hasVideo } from '../../../components/trip/getClipStatus';
import { tripMessages } from '../../../i18n/messages/tripMessages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useMessages } from '../../../i18n/useMessages';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/metrics';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../../theme/typography';
import { ClipThumbnail } from './ClipThumbnail';
import { describeMark } from './describeMark';
import { MarkDisc } from './MarkDisc';
import type { TripMark } from './TripMark';

const DISC_SIZE_DP = 32;
const DISC_GAP_DP = 14;
/** From this text size on, a title or subtitle may need a second line. */
const MIN_WRAPPING_FONT_SCALE = 1.2;

/** All rows are equally high, so that the list can scroll to one of hundreds without measuring the others. */
export function useMarkRowLayout(): { heightDp: number; lineCount: number } {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.body);
  const lineCount = fontScale >= MIN_WRAPPING_FONT_SCALE ? 2 : 1;
  const textHeightDp =
    (TYPOGRAPHY.headline.lineHeight + TYPOGRAPHY.caption.lineHeight) * fontScale * lineCount;
  return { heightDp: Math.ceil(textHeightDp) + SPACING.xl, lineCount };
}

interface MarkRowProps {
  mark: TripMark;
  isSelected: boolean;
  hasSeparator: boolean;
  onPress(mark: TripMark): void;
}

export const MarkRow = memo(function MarkRow({ mark, isSelected, hasSeparator, onPress }: MarkRowProps) {
  const styles = useStyles();
  const { files } = useServices().devices;
  const messages = useMessages(tripMessages);
  const { heightDp, lineCount } = useMarkRowLayout();
  const { title, subtitle, value } = describeMark(mark, useLanguage());
  const clipStatus = mark.type === 'clip' ? getClipStatus(mark.clip, files) : null;
  const clipLabel = clipStatus && clipStatus !== 'saved' ? messages.clipStates[clipStatus] : null;
  return (
    <Touchable
      aria-label={[title, subtitle, value, clipLabel].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(mark)}
      style={[styles.row, { height: heightDp }, isSelected && styles.highlight]}
      pressedStyle={styles.highlight}
    >
      {hasSeparator && !isSelected && <View style={styles.separator} />}
      <MarkDisc mark={mark} sizeDp={DISC_SIZE_DP} />
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={lineCount} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={lineCount} isTabular>
          {subtitle}
          {clipLabel && ' · '}
          {clipLabel && (
            <Text variant="caption" weight="600" color="caution">
              {clipLabel}
            </Text>
          )}
        </Text>
      </View>
      {value !== null && (
        <Text weight="500" maxFontSizeMultiplier={1.3} isTabular>
          {value}
        </Text>
      )}
      {mark.type === 'clip' && clipStatus && hasVideo(clipStatus) && <ClipThumbnail clip={mark.clip} />}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.screenMargin },
  highlight: { backgroundColor: colors.accentSoft },
  separator: {
    position: 'absolute',
    top: 0,
    left: SPACING.screenMargin + DISC_SIZE_DP + DISC_GAP_DP,
    right: SPACING.screenMargin,
    height: 1,
    backgroundColor: colors.separator,
  },
  texts: { flex: 1, marginLeft: DISC_GAP_DP, marginRight: SPACING.sm },
}));
