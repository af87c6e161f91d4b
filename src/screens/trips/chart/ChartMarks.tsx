import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../../components/Touchable';
import type { Size } from '../../../components/trip/geometry';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ColorToken } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';
import { getMarkLabel } from '../marks/describeMark';
import { getMarkAppearance } from '../marks/getMarkAppearance';
import { MarkDisc } from '../marks/MarkDisc';
import { splitMarks } from '../marks/splitMarks';
import type { MarkSelection, TripMark } from '../marks/TripMark';
import { spreadPositions } from './spreadPositions';

/** The lane of discs above the plot. */
export const LANE_HEIGHT_DP = 30;
const DISC_SIZE_DP = 22;
const SELECTED_SIZE_DP = 28;
const DISC_SPACING_DP = 24;
const MAX_DISC_COUNT = 10;
const TICK_HEIGHT_DP = 4;

interface ChartMarksProps extends MarkSelection {
  marks: TripMark[];
  /** Of the lane and the plot together. */
  size: Size;
  getX(epochMs: number): number;
}

/** A disc for each mark with a line down to its time, or a tick where there are too many. */
export function ChartMarks({ marks, size, getX, selectedId, onMarkPress }: ChartMarksProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const { discs, tickPaths } = useMemo(
    () => layoutChartMarks(marks, size.width, getX),
    [getX, marks, size.width],
  );
  const selected = marks.find(({ id }) => id === selectedId);
  const needsDisc = selected && !discs.some(({ mark }) => mark === selected);
  const shownDiscs = needsDisc ? [...discs, { mark: selected, x: getX(selected.epochMs) }] : discs;
  return (
    <>
      <Svg {...size} style={styles.lines}>
        {Array.from(tickPaths, ([color, path]) => (
          <Path key={color} d={path} stroke={colors[color]} strokeWidth={1.25} />
        ))}
        {shownDiscs.map(({ mark, x }) => (
          <Path
            key={mark.id}
            d={`M${x} ${LANE_HEIGHT_DP / 2}L${getX(mark.epochMs)} ${LANE_HEIGHT_DP}V${size.height}`}
            fill="none"
            stroke={colors[mark === selected ? 'text' : getMarkAppearance(mark).lineColor]}
            strokeWidth={mark === selected ? 1.5 : 1}
            strokeDasharray={mark === selected ? undefined : '2 2.5'}
          />
        ))}
      </Svg>
      {shownDiscs.map(({ mark, x }) => {
        const sizeDp = mark === selected ? SELECTED_SIZE_DP : DISC_SIZE_DP;
        return (
          <Touchable
            key={mark.id}
            testID={`chart-mark-${mark.id}`}
            aria-label={getMarkLabel(mark, language)}
            onPress={() => onMarkPress(mark)}
            style={[styles.disc, { left: x - sizeDp / 2, top: (SELECTED_SIZE_DP - sizeDp) / 2 - 2 }]}
          >
            <MarkDisc mark={mark} sizeDp={sizeDp} ringColor={mark === selected ? 'text' : undefined} />
          </Touchable>
        );
      })}
    </>
  );
}

interface ChartMarksLayout {
  discs: { mark: TripMark; x: number }[];
  tickPaths: Map<ColorToken, string>;
}

function layoutChartMarks(
  marks: TripMark[],
  widthDp: number,
  getX: (epochMs: number) => number,
): ChartMarksLayout {
  const { discs, dots } = splitMarks(marks, MAX_DISC_COUNT);
  discs.sort((first, second) => first.epochMs - second.epochMs);
  const anchors = discs.map(({ epochMs }) => getX(epochMs));
  const positions = spreadPositions(anchors, DISC_SPACING_DP, DISC_SIZE_DP / 2, widthDp);
  const tickPaths = new Map<ColorToken, string>();
  for (const mark of dots) {
    const { lineColor } = getMarkAppearance(mark);
    const tick = `M${getX(mark.epochMs).toFixed(1)} ${LANE_HEIGHT_DP}v${-TICK_HEIGHT_DP}`;
    tickPaths.set(lineColor, (tickPaths.get(lineColor) ?? '') + tick);
  }
  return { discs: discs.map((mark, index) => ({ mark, x: positions[index] ?? 0 })), tickPaths };
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', pointerEvents: 'none' },
  disc: { position: 'absolute' },
});
