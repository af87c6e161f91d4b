import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { FrameLayout } from '../../components/camera/getFrameLayout';
import type { Size } from '../../components/trip/geometry';
import type { ColorToken } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { BANNER_HEIGHT } from './DriveBanner';
import { selectIsWarning, useDriveState } from './DriveSessionContext';
import { GapLabel } from './GapLabel';

/** Police advise 2 s. Under it the marker is amber, so that silence does not look like "safe". */
const ADVISED_GAP_S = 2;
/** Beyond this a gap tells the driver nothing. */
const MAX_SHOWN_GAP_S = 9.9;
const MARKER_WIDTH = 160;
const CHEVRON = { width: 52, height: 26 };
const GAP_CHIP_HEIGHT = 38;

interface LeadMarkerProps {
  view: Size;
  frame: FrameLayout;
  isShort: boolean;
}

/** Points at the lead vehicle from below, and stays inside the view and above a banner. */
export function LeadMarker({ view, frame, isShort }: LeadMarkerProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const box = useDriveState((state) => state.leadBox);
  const timeGapS = useDriveState((state) => state.timeGapS);
  const isWarning = useDriveState(selectIsWarning);
  const hasBanner = useDriveState((state) => state.alert !== null || state.notice !== null);
  if (!box) return null;

  const isGapShown = timeGapS !== null && timeGapS <= MAX_SHOWN_GAP_S && !(isShort && hasBanner);
  const height = CHEVRON.height + (isGapShown ? GAP_CHIP_HEIGHT + SPACING.xs : 0);
  const maxTop =
    view.height - height - SPACING.sm - (hasBanner ? BANNER_HEIGHT[isShort ? 'short' : 'regular'] : 0);
  const top = Math.min(frame.top + box.bottom * frame.height + SPACING.xs, maxTop);
  const left = frame.left + ((box.left + box.right) / 2) * frame.width - MARKER_WIDTH / 2;
  const color = getMarkerColor(timeGapS, isWarning);
  return (
    <View testID={`lead-marker-${color}`} style={[styles.marker, { top, left }]}>
      <Svg {...CHEVRON}>
        <Path
          d="M26 3L48 23L26 16L4 23Z"
          fill={colors[color]}
          stroke={isWarning ? colors.onDanger : colors.cameraChip}
          strokeWidth={isWarning ? 2.5 : 1.5}
          strokeLinejoin="round"
        />
      </Svg>
      {isGapShown && (
        <View style={styles.chip}>
          <GapLabel timeGapS={timeGapS} isLarge />
        </View>
      )}
    </View>
  );
}

function getMarkerColor(timeGapS: number | null, isWarning: boolean): ColorToken {
  if (isWarning) return 'dangerFill';
  if (timeGapS === null) return 'textSecondary';
  return timeGapS < ADVISED_GAP_S ? 'cautionMark' : 'accent';
}

const useStyles = createStyles((colors) => ({
  marker: { position: 'absolute', width: MARKER_WIDTH, alignItems: 'center', gap: SPACING.xs },
  chip: {
    height: GAP_CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.cameraChip,
  },
}));
