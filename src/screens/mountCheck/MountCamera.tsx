import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MountTilt } from '../../analysis/motion/getMountTilt';
import { Badge } from '../../components/Badge';
import { CameraView } from '../../components/camera/CameraView';
import { InlineError } from '../../components/InlineError';
import type { MountCheckCamera } from '../../drive/MountCheckCamera';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { mountCheckMessages } from '../../i18n/messages/mountCheckMessages';
import { useMessages } from '../../i18n/useMessages';
import type { Calibration } from '../../storage/settingsSchema';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { GuideLines } from './GuideLines';

/** From a third of the frame's height, above any level horizon, down to where a bonnet can still hide the road. */
const FRAMING = { centreY: 0.58, minVisibleHeight: 0.5 };

interface MountCameraProps {
  camera: MountCheckCamera;
  tilt: MountTilt | null;
  calibration: Calibration | null;
  onChange(calibration: Calibration): void;
}

export function MountCamera({ camera, tilt, calibration, onChange }: MountCameraProps): ReactElement {
  const messages = useMessages(mountCheckMessages);
  const { tryAgain } = useMessages(commonMessages);
  const { colors } = useTheme();
  const { geometry, hasFailed } = useStore(camera.store);
  const status = hasFailed ? (
    <InlineError
      message={messages.cameraFailed}
      action={{ label: tryAgain, onPress: () => void camera.open() }}
    />
  ) : (
    <ActivityIndicator color={colors.textSecondary} />
  );
  return (
    <CameraView
      geometry={geometry}
      framing={FRAMING}
      renderOverlay={(view, frame) =>
        frame && calibration ? (
          <>
            {tilt && <TiltBadge advice={tilt.advice} />}
            <GuideLines view={view} frame={frame} calibration={calibration} onChange={onChange} />
          </>
        ) : (
          <View style={styles.status}>{status}</View>
        )
      }
    />
  );
}

function TiltBadge({ advice }: Pick<MountTilt, 'advice'>): ReactElement {
  const label = useMessages(mountCheckMessages).tilt[advice];
  return (
    <View role="status" style={styles.badgeRow}>
      {advice === 'level' ? (
        <Badge tone="camera" icon={Check} iconColor="accent" label={label} />
      ) : (
        <Badge tone="caution" icon={TriangleAlert} label={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
  badgeRow: { flexDirection: 'row', margin: SPACING.md },
});
