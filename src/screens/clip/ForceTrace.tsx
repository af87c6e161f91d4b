import { type ReactElement, useMemo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createAreaPath, createLinePath } from '../../components/trip/geometry';
import { useTheme } from '../../theme/useTheme';
import { getTraceX, layoutTrace } from './layoutTrace';
import type { ClipRecording } from './readClipRecording';

export const THUMB_RADIUS_DP = 9;
const TOP_MARGIN_DP = 10;
const TRACK_GAP_DP = 12;

interface ForceTraceProps {
  recording: ClipRecording;
  positionMs: number;
  /** Of the track; the picture is wider by the thumb. */
  widthDp: number;
  plotHeightDp: number;
}

/** The force over the clip above the track, with the trigger and the playhead. */
export function ForceTrace({ recording, positionMs, widthDp, plotHeightDp }: ForceTraceProps): ReactElement {
  const { colors } = useTheme();
  const { readings, durationMs, triggerMs, nearestTriggerMs } = recording;
  const { points, path } = useMemo(() => {
    const points = layoutTrace(readings, durationMs, { width: widthDp, height: plotHeightDp });
    return { points, path: createLinePath(points) };
  }, [durationMs, plotHeightDp, readings, widthDp]);
  const playheadX = getTraceX(positionMs, durationMs, widthDp);
  const triggerX = getTraceX(triggerMs, durationMs, widthDp);
  const playedPoints = points.filter(({ x }) => x <= playheadX);
  const playheadY = playedPoints.at(-1)?.y;
  const trackY = plotHeightDp + TRACK_GAP_DP;
  return (
    <Svg width={widthDp + 2 * THUMB_RADIUS_DP} height={TOP_MARGIN_DP + trackY + THUMB_RADIUS_DP}>
      <G
        transform={`translate(${THUMB_RADIUS_DP} ${TOP_MARGIN_DP})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={path} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={createAreaPath(playedPoints, plotHeightDp + 4)} fill={colors.accentSoft} />
        <Path d={createLinePath(playedPoints)} stroke={colors.accent} strokeWidth={2} />
        <Path d={`M0 ${trackY}H${widthDp}`} stroke={colors.fill} strokeWidth={5} />
        <Path d={`M0 ${trackY}H${playheadX}`} stroke={colors.accent} strokeWidth={5} />
        {triggerMs === nearestTriggerMs && (
          <G stroke={colors.danger}>
            <Path d={`M${triggerX - 4} ${1 - TOP_MARGIN_DP}h8l-4 5Z`} fill={colors.danger} />
            <Path d={`M${triggerX} 0V${trackY}`} strokeWidth={1.25} strokeDasharray="2 4" />
            <Path d={`M${triggerX} ${trackY - 5}v10`} strokeWidth={3} />
          </G>
        )}
        {playheadY !== undefined && (
          <>
            <Path d={`M${playheadX} ${playheadY}V${trackY}`} stroke={colors.text} strokeWidth={1.5} />
            <Circle cx={playheadX} cy={playheadY} r={3.5} fill={colors.text} />
          </>
        )}
        <Circle cx={playheadX} cy={trackY} r={THUMB_RADIUS_DP} fill={colors.text} />
      </G>
    </Svg>
  );
}
