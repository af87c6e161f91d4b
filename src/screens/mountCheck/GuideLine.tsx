import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = SIZE.driveTouchTarget;
const ACCESSIBILITY_STEP = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GuideLineProps {
  kind: 'horizon' | 'bonnet';
  label: string;
  valueText: string;
  /** In the coordinates of the camera view. */
  y: number;
  onMove(y: number): void;
}

/** A line across the picture that is dragged up and down, anywhere along its length. */
export function GuideLine({ kind, label, valueText, y, onMove }: GuideLineProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dragOffset = useRef(0);
  const color = kind === 'horizon' ? colors.accent : colors.text;
  const line = { x1: 0, x2: '100%', y1: HEIGHT / 2, y2: HEIGHT / 2 };

  function startDrag(event: GestureResponderEvent): void {
    dragOffset.current = y - event.nativeEvent.pageY;
  }

  return (
    <View
      accessible
      // iOS derives its adjustable trait from this name, and not from the role "slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(y + (nativeEvent.actionName === 'increment' ? -ACCESSIBILITY_STEP : ACCESSIBILITY_STEP))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => onMove(event.nativeEvent.pageY + dragOffset.current)}
      style={[styles.row, { top: y - HEIGHT / 2 }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={HEIGHT}>
          <Line {...line} stroke={colors.cameraChip} strokeWidth={4.5} />
          <Line
            {...line}
            stroke={color}
            strokeWidth={2.5}
            strokeDasharray={kind === 'bonnet' ? [9, 6] : undefined}
          />
        </Svg>
      </View>
      <Badge tone="camera" label={label} />
      <View style={[styles.handle, { backgroundColor: color }]}>
        <Icon icon={ChevronsUpDown} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    userSelect: 'none',
  },
  handle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.background,
  },
}));
