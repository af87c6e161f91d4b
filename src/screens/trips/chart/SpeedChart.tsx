import { type ReactElement, useCallback, useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatTime, formatTimeWithSeconds } from '../../../i18n/dateFormatters';
import { tripMessages } from '../../../i18n/messages/tripMessages';
import { useMessages } from '../../../i18n/useMessages';
import { SPACING } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';
import type { MarkSelection } from '../marks/TripMark';
import type { TimeRange, Trip } from '../readTrip';
import { ChartMarks, LANE_HEIGHT_DP } from './ChartMarks';
import { findNearestMark } from './findNearestMark';
import { getChartX, layoutSpeedChart } from './layoutSpeedChart';
import { PLOT_MARGIN_DP, SpeedPlot } from './SpeedPlot';

const PLOT_HEIGHT_DP = 80;
const AXIS_WIDTH_DP = 28;
/** On a shorter trip, the three time labels would not differ in their minutes. */
const MIN_MINUTE_AXIS_MS = 180_000;

interface SpeedChartProps extends MarkSelection {
  trip: Trip;
  timeRange: TimeRange;
  widthDp: number;
}

export function SpeedChart({
  trip: { points, marks },
  timeRange,
  widthDp,
  ...selection
}: SpeedChartProps): ReactElement {
  const messages = useMessages(tripMessages);
  const size = useMemo(() => ({ width: widthDp - AXIS_WIDTH_DP, height: PLOT_HEIGHT_DP }), [widthDp]);
  const chart = useMemo(() => layoutSpeedChart(points, timeRange, size), [points, size, timeRange]);
  const getX = useCallback((epochMs: number) => getChartX(epochMs, timeRange, size.width), [size, timeRange]);
  const { startEpochMs, endEpochMs } = timeRange;
  const formatAxisTime = endEpochMs - startEpochMs < MIN_MINUTE_AXIS_MS ? formatTimeWithSeconds : formatTime;

  function pressNearestMark({ nativeEvent }: GestureResponderEvent): void {
    const mark = findNearestMark(marks, nativeEvent.locationX, getX);
    if (mark) selection.onMarkPress(mark);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="headline" role="heading">
          {messages.speed}
        </Text>
        <Text variant="caption" color="textSecondary">
          {chart ? messages.getSpeedCaption(chart.topSpeedKmh) : messages.noSpeed}
        </Text>
      </View>
      {chart && (
        <View style={styles.chart}>
          <View
            accessible
            role="img"
            aria-label={messages.getSpeedChartLabel(chart.topSpeedKmh)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={pressNearestMark}
            style={styles.plot}
          >
            <SpeedPlot chart={chart} size={size} timeRange={timeRange} marks={marks} />
          </View>
          <View aria-hidden style={styles.speedAxis}>
            {[chart.axisMaxKmh, chart.axisMaxKmh / 2, 0].map(renderAxisLabel)}
          </View>
          <View aria-hidden style={styles.timeAxis}>
            {[startEpochMs, (startEpochMs + endEpochMs) / 2, endEpochMs]
              .map(formatAxisTime)
              .map(renderAxisLabel)}
          </View>
          <ChartMarks
            marks={marks}
            size={{ width: size.width, height: LANE_HEIGHT_DP + PLOT_HEIGHT_DP }}
            getX={getX}
            {...selection}
          />
        </View>
      )}
    </View>
  );
}

function renderAxisLabel(label: string | number, index: number): ReactElement {
  return (
    <Text key={index} variant="micro" color="textSecondary" isTabular>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  chart: { marginTop: SPACING.sm },
  plot: { paddingTop: LANE_HEIGHT_DP - PLOT_MARGIN_DP, pointerEvents: 'box-only' },
  speedAxis: {
    position: 'absolute',
    right: 0,
    top: LANE_HEIGHT_DP - TYPOGRAPHY.micro.lineHeight / 2,
    height: PLOT_HEIGHT_DP + TYPOGRAPHY.micro.lineHeight,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    marginRight: AXIS_WIDTH_DP,
  },
});
