import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { ColorToken } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { getMarkAppearance } from './getMarkAppearance';
import type { TripMark } from './TripMark';

const RING_WIDTH_DP = 2.5;
const ICON_FRACTION = 0.58;
/** A smaller icon cannot be recognised. */
const MIN_ICON_SIZE_DP = 11;

interface MarkDiscProps {
  mark: TripMark;
  /** Including the ring. */
  sizeDp: number;
  ringColor?: ColorToken;
}

export function MarkDisc({ mark, sizeDp, ringColor }: MarkDiscProps): ReactElement {
  const { colors } = useTheme();
  const { icon, discColor, iconColor } = getMarkAppearance(mark);
  const ringWidthDp = ringColor ? RING_WIDTH_DP : 0;
  const iconSizeDp = Math.round((sizeDp - 2 * ringWidthDp) * ICON_FRACTION);
  return (
    <View
      style={[
        styles.ring,
        { width: sizeDp, height: sizeDp, padding: ringWidthDp },
        ringColor && { backgroundColor: colors[ringColor] },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: colors[discColor] }]}>
        {iconSizeDp >= MIN_ICON_SIZE_DP && (
          <Icon icon={icon} color={iconColor} size={iconSizeDp} strokeWidth={2.25} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADIUS.round },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
