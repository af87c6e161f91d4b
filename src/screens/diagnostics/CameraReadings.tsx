import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIANS_PER_DEGREE } from '../../analysis/units';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { InlineError } from '../../components/InlineError';
import type { CameraGeometry } from '../../devices/Camera';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { CameraPictures } from './CameraPictures';
import type { DiagnosticsState } from './DiagnosticsSession';
import { Reading } from './Reading';

/** Slower than this, the detector cannot keep the 10 frames a second that a close vehicle needs. */
const MAX_INFERENCE_MS = 100;

function formatFieldOfView({ widthPx, heightPx, focalLengthPx }: CameraGeometry): string {
  const angleRad = 2 * Math.atan(Math.max(widthPx, heightPx) / 2 / focalLengthPx);
  return `${(angleRad / RADIANS_PER_DEGREE).toFixed(1)}°`;
}

export function CameraReadings({ state }: { state: DiagnosticsState }): ReactElement {
  const { permissions } = useServices().devices;
  const messages = useMessages(diagnosticsMessages).camera;
  const { cameraProblem, camera, detector, vehicleCount } = state;
  const isDetectorMissing = camera?.isDetectorAvailable === false;
  const openSettings = { label: messages.openSettings, onPress: () => void permissions.openSettings('app') };
  return (
    <Group title={messages.title} footnote={messages.hint}>
      <CameraPictures hasCameraProblem={cameraProblem !== null} modelInput={detector?.modelInput} />
      {cameraProblem && (
        <InlineError
          message={messages[cameraProblem]}
          action={cameraProblem === 'notPermitted' ? openSettings : undefined}
          style={styles.error}
        />
      )}
      <Reading
        title={messages.frameSize}
        value={camera && `${camera.geometry.widthPx} × ${camera.geometry.heightPx}`}
      />
      <Reading title={messages.fieldOfView} value={camera && formatFieldOfView(camera.geometry)} />
      <Reading
        title={messages.delegate}
        value={isDetectorMissing ? messages.detectorUnavailable : detector?.delegateName}
        isAbnormal={isDetectorMissing}
      />
      <Reading
        title={messages.inferenceTime}
        value={detector && `${Math.round(detector.inferenceMs)} ms`}
        isAbnormal={detector && detector.inferenceMs > MAX_INFERENCE_MS}
      />
      <Reading title={messages.vehicleCount} value={vehicleCount?.toString()} />
    </Group>
  );
}

const styles = StyleSheet.create({ error: { padding: SPACING.lg } });
