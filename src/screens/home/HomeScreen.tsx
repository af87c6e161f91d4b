import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { RecentTrips } from '../../components/trip/RecentTrips';
import { SIZE, SPACING } from '../../theme/metrics';
import { CameraNotice } from './CameraNotice';
import { FacilityPrompt } from './FacilityPrompt';
import { HomeHeading } from './HomeHeading';
import { InsurerPrompt } from './InsurerPrompt';
import { RecoveryNotice } from './RecoveryNotice';
import { StartDriveButton } from './StartDriveButton';

export function HomeScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // In a landscape mount, Start drive stands beside the slogan so that it needs no scrolling.
  const isSideBySide = width > height;
  const contentWidthDp =
    Math.min(width - insets.left - insets.right, SIZE.maxContentWidth) - 2 * SPACING.screenMargin;
  const columnWidthDp = isSideBySide ? (contentWidthDp - SPACING.xl) / 2 : contentWidthDp;
  return (
    <>
      <Screen contentStyle={styles.content}>
        <RecoveryNotice />
        <View style={[styles.top, isSideBySide && styles.sideBySide]}>
          <View style={isSideBySide && styles.column}>
            <HomeHeading widthDp={columnWidthDp} />
          </View>
          <View style={isSideBySide && styles.column}>
            <StartDriveButton />
          </View>
        </View>
        <CameraNotice />
        <InsurerPrompt />
        <RecentTrips />
      </Screen>
      <FacilityPrompt />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.md },
  top: { gap: SPACING.xl },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
