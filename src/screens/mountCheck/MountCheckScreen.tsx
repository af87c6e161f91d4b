import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { clamp } from '../../analysis/statistics';
import { RADIANS_PER_DEGREE } from '../../analysis/units';
import { convertAngleToY } from '../../analysis/vision/calibration/Mount';
import { useServices } from '../../app/ServicesContext';
import { Button } from '../../components/Button';
import { useControlLayout } from '../../components/camera/useControlLayout';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import type { CameraGeometry } from '../../devices/Camera';
import { CALIBRATION_KEYS, getOrientation } from '../../drive/calibrationSettings';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { mountCheckMessages } from '../../i18n/messages/mountCheckMessages';
import { useMessages } from '../../i18n/useMessages';
import { useIsScreenActive } from '../../navigation/ScreenContext';
import type { Calibration, Settings } from '../../storage/settingsSchema';
import { SPACING } from '../../theme/metrics';
import { MountCamera } from './MountCamera';
import { MountLegend } from './MountLegend';
import { useMountCheckCamera } from './useMountCheckCamera';
import { useMountTilt } from './useMountTilt';

export function MountCheckScreen({ next }: { next: 'drive' | 'back' }): ReactElement {
  const { devices, storage, drive, navigation } = useServices();
  const messages = useMessages(mountCheckMessages);
  const common = useMessages(commonMessages);
  const { isLandscape, isCompact, padding } = useControlLayout();
  const isActive = useIsScreenActive();
  const camera = useMountCheckCamera(isActive, isLandscape);
  const geometry = useStore(camera.store, (state) => state.geometry);
  const tilt = useMountTilt(isActive);
  const [edits, setEdits] = useState<Partial<Settings>>({});
  const [isLeaving, setIsLeaving] = useState(false);
  const { saveSettings, errorMessage } = useSettingsUpdate();

  // The drive follows the mount even with auto-rotate off, so the calibration must be made the same way up.
  const mountOrientation = tilt?.orientation;
  useEffect(() => {
    if (mountOrientation) void devices.display.lockToPhoneOrientation();
  }, [devices, mountOrientation]);

  const key = CALIBRATION_KEYS[geometry ? getOrientation(geometry) : 'portrait'];
  const calibration =
    geometry &&
    (edits[key] ?? storage.settings.getState()[key] ?? estimateCalibration(geometry, tilt?.pitchDeg ?? 0));

  async function leave(): Promise<void> {
    setIsLeaving(true);
    await camera.close();
    if (next === 'drive') await drive.startAfterMountCheck();
    else navigation.pop();
  }

  function save(): void {
    if (saveSettings({ [key]: calibration })) void leave();
  }

  const heading = (
    <View style={styles.heading}>
      <Text variant={isCompact ? 'title2' : 'title1'} role="heading" maxFontSizeMultiplier={1.2}>
        {messages.title}
      </Text>
      <Text variant={isCompact ? 'callout' : 'body'} color="textSecondary" maxFontSizeMultiplier={1.3}>
        {messages.instruction}
      </Text>
    </View>
  );
  const picture = (
    <MountCamera
      camera={camera}
      tilt={tilt}
      calibration={calibration}
      onChange={(value) => setEdits({ ...edits, [key]: value })}
    />
  );
  const guidance = (
    <ScrollView style={isLandscape ? styles.fill : styles.portraitGuidance}>
      {errorMessage ? <InlineError message={errorMessage} /> : <MountLegend isCompact={isCompact} />}
    </ScrollView>
  );
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={next === 'drive' ? messages.skip : common.cancel}
        variant="secondary"
        size="drive"
        isDisabled={isLeaving}
        onPress={() => void leave()}
        style={styles.skip}
      />
      <Button
        label={common.done}
        size="drive"
        isDisabled={!calibration}
        isBusy={isLeaving}
        onPress={save}
        style={styles.fill}
      />
    </View>
  );

  return isLandscape ? (
    <View style={[styles.screen, styles.landscape, padding]}>
      {picture}
      <View style={styles.sidePanel}>
        {heading}
        {guidance}
        {buttons}
      </View>
    </View>
  ) : (
    <View style={[styles.screen, !isCompact && styles.spacious, padding]}>
      {heading}
      {picture}
      {guidance}
      {buttons}
    </View>
  );
}

/** Until the driver drags a line, the horizon is where gravity says it is, and the bonnet is out of view. */
function estimateCalibration(geometry: CameraGeometry, pitchDeg: number): Calibration {
  const horizonY = convertAngleToY(pitchDeg * RADIANS_PER_DEGREE, geometry);
  return { horizonY: clamp(horizonY, 0.2, 0.8), bonnetY: 1 };
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.buttonGap },
  spacious: { gap: SPACING.lg },
  landscape: { flexDirection: 'row', gap: SPACING.lg },
  sidePanel: { width: 300, gap: SPACING.md },
  fill: { flex: 1 },
  heading: { paddingHorizontal: SPACING.xs, gap: 2 },
  portraitGuidance: { flexGrow: 0, flexShrink: 0, maxHeight: '25%' },
  buttons: { flexDirection: 'row', gap: SPACING.buttonGap },
  skip: { minWidth: 120 },
});
