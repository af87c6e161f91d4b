import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import type { LocationMonitorState } from '../../app/LocationMonitor';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';

/** On a shorter screen the button shrinks, so that it fits under a three-line slogan. */
const TALL_SCREEN_DP = 720;

const GPS_ICONS = { ready: LocateFixed, searching: Locate, unavailable: LocateOff };

function getGpsState({ isLocationAvailable, hasFix }: LocationMonitorState): keyof typeof GPS_ICONS {
  if (!isLocationAvailable) return 'unavailable';
  return hasFix ? 'ready' : 'searching';
}

/** Always enabled: when a drive cannot start, pressing it leads to the reason. */
export function StartDriveButton(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { drive, locationMonitor } = useServices();
  const { startDrive } = useMessages(commonMessages);
  const { gps } = useMessages(homeMessages);
  const gpsState = useStore(locationMonitor.store, getGpsState);
  const isStarting = useStore(drive.store, (state) => state.isStarting);
  const isTall = useWindowDimensions().height >= TALL_SCREEN_DP;
  const status = isStarting ? gps.starting : gps[gpsState];
  const arrowSizeDp = isTall ? 62 : 46;

  return (
    <Touchable
      aria-label={startDrive}
      accessibilityHint={status}
      aria-busy={isStarting}
      onPress={() => void drive.requestStart()}
      style={[styles.button, isTall && styles.tallButton]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 350 196" preserveAspectRatio="none">
          <Path d="M0 0H112L0 172ZM350 0H238L350 172Z" fill={palette.grey950} fillOpacity={0.11} />
          <Path
            d="M114-3L-2 175M236-3L352 175"
            stroke={colors.onAccent}
            strokeOpacity={0.2}
            strokeWidth={3}
          />
        </Svg>
      </View>
      <View>
        <Svg width={arrowSizeDp} height={arrowSizeDp} viewBox="0 0 62 62">
          <Path
            d="M31 3L58 59L31 46L4 59Z"
            fill={colors.onAccent}
            stroke={colors.onAccent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="title1" color="onAccent" align="center" style={styles.label}>
        {startDrive}
      </Text>
      <View style={styles.status}>
        <Icon icon={GPS_ICONS[gpsState]} color="onAccent" size={18} />
        <Text variant="callout" weight="500" color="onAccent" style={styles.statusText}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.large,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
  tallButton: { minHeight: 196 },
  label: { marginTop: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  statusText: { flexShrink: 1 },
}));
