import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactElement } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { MIN_DIAGNOSIS_DISTANCE_M } from '../../analysis/diagnosis/computeScores';
import { useServices } from '../../app/ServicesContext';
import { diagnosisMessages } from '../../i18n/messages/diagnosisMessages';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { formatDuration, formatKilometres } from '../../i18n/quantityFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import type { TripSummary } from '../../storage/TripSummary';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { joinFigures } from './joinFigures';
import { RouteThumbnail, THUMBNAIL_SIZE_DP } from './RouteThumbnail';
import { getScoreBand } from './score/getScoreBand';
import { UNKNOWN_VALUE } from './Stat';

const THUMBNAIL_GAP_DP = 14;
/** Where the row's text starts, and its separator with it. */
export const TRIP_TEXT_INSET_DP = THUMBNAIL_SIZE_DP + THUMBNAIL_GAP_DP;

interface TripRowProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  trip: TripSummary;
  title: string;
  /** Shown before the distance. */
  time?: string;
  thumbnailBackground: 'background' | 'surface';
}

/** Opens the trip's details. It has no side margins of its own. */
export const TripRow = memo(function TripRow({
  trip,
  title,
  time,
  thumbnailBackground,
  ...accessibilityProps
}: TripRowProps): ReactElement {
  const styles = useStyles();
  const { navigation } = useServices();
  const language = useLanguage();
  const messages = useMessages(historyMessages);
  const { getScoreLabel, bands } = useMessages(diagnosisMessages);
  const { id, distanceM, durationS, score, clipCount, state, isDamaged } = trip;

  const hasDistance = distanceM > 0 || trip.outline.length > 0;
  const figures = [
    hasDistance && `${formatKilometres(distanceM)} km`,
    durationS > 0 && formatDuration(durationS, language),
  ];
  const subtitle = joinFigures([time, ...figures]);
  const stateStatus = state === 'finished' ? null : messages.statuses[state];
  const status = isDamaged ? messages.statuses.damaged : stateStatus;
  const missingScore = !isDamaged && distanceM < MIN_DIAGNOSIS_DISTANCE_M ? messages.tooShort : null;
  const band = score === null ? null : getScoreBand(score);
  const scoreLabel = score !== null && band ? getScoreLabel(score, bands[band.name]) : missingScore;
  const label = [title, subtitle, status, clipCount > 0 && messages.getClipCount(clipCount), scoreLabel];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.push({ name: 'tripDetail', tripId: id })}
      style={styles.row}
      {...accessibilityProps}
    >
      <RouteThumbnail trip={trip} background={thumbnailBackground} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="headline">{title}</Text>
          {clipCount > 0 && (
            <View style={styles.clipCount}>
              <Icon icon={Video} size={14} />
              <Text variant="caption" weight="600" isTabular>
                {clipCount}
              </Text>
            </View>
          )}
        </View>
        {subtitle !== '' && (
          <Text variant="callout" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {status && (
          <Text variant="caption" weight="500" color="caution">
            {status}
          </Text>
        )}
      </View>
      {band ? (
        <View style={styles.score}>
          {band.name === 'needsCare' && <Icon icon={TriangleAlert} color="caution" size={16} />}
          <Text variant="title2" weight="600" color={band.textColor} isTabular>
            {score}
          </Text>
        </View>
      ) : (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {missingScore ?? UNKNOWN_VALUE}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.tripRow, paddingVertical: SPACING.sm },
  texts: { flex: 1, gap: 1, marginLeft: THUMBNAIL_GAP_DP, marginRight: SPACING.xs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  clipCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  score: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
