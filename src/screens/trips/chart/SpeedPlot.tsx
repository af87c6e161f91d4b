import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { createAreaPath, createLinePath, type Size } from '../../../components/trip/geometry';
import { useTheme } from '../../../theme/useTheme';
import type { TripMark } from '../marks/TripMark';
import type { TimeRange } from '../readTrip';
import { getChartX, type SpeedChartLayout } from './layoutSpeedChart';

/** Room for the line's stroke at the top and bottom of the axis. */
export const PLOT_MARGIN_DP = 2;

interface SpeedPlotProps {
  chart: SpeedChartLayout;
  size: Size;
  timeRange: TimeRange;
  marks: TripMark[];
}

/** The grid, a band for each interruption, and the speed. */
export const SpeedPlot = memo(function SpeedPlot({ chart, size, timeRange, marks }: SpeedPlotProps) {
  const { colors } = useTheme();
  const { width, height } = size;
  return (
    <Svg width={width} height={height + 2 * PLOT_MARGIN_DP}>
      <G transform={`translate(0 ${PLOT_MARGIN_DP})`}>
        {marks.map((mark) => {
          if (mark.type !== 'interruption') return null;
          const { endAt } = mark.interruption;
          const startX = getChartX(mark.epochMs, timeRange, width);
          const endX = endAt ? getChartX(Date.parse(endAt), timeRange, width) : width;
          return (
            <Rect
              key={mark.id}
              x={startX}
              width={Math.max(2, endX - startX)}
              height={height}
              fill={colors.outline}
              opacity={0.25}
            />
          );
        })}
        <Path d={`M0 0H${width}M0 ${height / 2}H${width}M0 ${height}H${width}`} stroke={colors.separator} />
        <Path
          d={chart.lines.map((line) => createAreaPath(line, height)).join('')}
          fill={colors.accent}
          opacity={0.12}
        />
        <Path
          d={chart.lines.map(createLinePath).join('')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
});
