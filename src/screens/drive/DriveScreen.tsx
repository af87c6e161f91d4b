import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { useControlLayout } from '../../components/camera/useControlLayout';
import { SIZE, SPACING } from '../../theme/metrics';
import { DriveCamera } from './DriveCamera';
import { DriveSessionContext } from './DriveSessionContext';
import { EmergencyButton } from './EmergencyButton';
import { DistanceReadout, SpeedReadout } from './Readouts';
import { RecordButton } from './RecordButton';
import { StopButton } from './StopButton';
import { WarningBorder } from './WarningBorder';

const MIN_LANDSCAPE_RECORD_HEIGHT = 100;
const LANDSCAPE_SIDE_WIDTH = 176;

/** Renders once for each layout; its parts follow the session by themselves. */
export function DriveScreen(): ReactElement | null {
  const { drive, storage } = useServices();
  const session = useStore(drive.store, (state) => state.session);
  const tapToRecord = useStore(storage.settings, (settings) => settings.tapToRecord);
  const { isLandscape, isCompact, windowHeight, padding } = useControlLayout();
  if (!session) return null;

  const quarterHeight = Math.ceil(windowHeight / 4);
  return (
    <DriveSessionContext value={session}>
      <Pressable
        testID="drive-background"
        accessible={false}
        tabIndex={-1}
        onPressIn={() => session.wakeScreen()}
        onPress={() => tapToRecord && session.record()}
        style={[styles.screen, padding]}
      >
        {isLandscape ? (
          <LandscapeLayout recordHeight={Math.max(quarterHeight, MIN_LANDSCAPE_RECORD_HEIGHT)} />
        ) : (
          <PortraitLayout recordHeight={quarterHeight} isCompact={isCompact} />
        )}
      </Pressable>
      <WarningBorder />
    </DriveSessionContext>
  );
}

function PortraitLayout({
  recordHeight,
  isCompact,
}: {
  recordHeight: number;
  isCompact: boolean;
}): ReactElement {
  return (
    <>
      <View style={[styles.row, styles.portraitReadouts]}>
        <SpeedReadout isCompact={isCompact} />
        <DistanceReadout isCompact={isCompact} />
      </View>
      <DriveCamera />
      <View style={[styles.row, { height: SIZE.driveTouchTarget }]}>
        <EmergencyButton style={styles.fill} />
        <StopButton style={styles.fill} />
      </View>
      <RecordButton layout={isCompact ? 'row' : 'column'} style={{ height: recordHeight }} />
    </>
  );
}

function LandscapeLayout({ recordHeight }: { recordHeight: number }): ReactElement {
  const isCompact = useControlLayout().windowHeight < 390;
  return (
    <>
      <View style={[styles.row, styles.fill]}>
        <View style={[styles.side, styles.landscapeReadouts]}>
          <SpeedReadout isCompact={isCompact} />
          <DistanceReadout isCompact={isCompact} />
        </View>
        <DriveCamera />
      </View>
      <View style={[styles.row, { height: recordHeight }]}>
        <EmergencyButton style={styles.side} />
        <RecordButton layout="row" style={styles.fill} />
        <StopButton style={styles.side} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.buttonGap, cursor: 'auto' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.buttonGap },
  side: { width: '25%', maxWidth: LANDSCAPE_SIDE_WIDTH },
  portraitReadouts: { paddingLeft: SPACING.md },
  landscapeReadouts: { paddingLeft: SPACING.sm, paddingTop: SPACING.sm },
});
