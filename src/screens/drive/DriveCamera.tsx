import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { CameraView } from '../../components/camera/CameraView';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { CALIBRATION_KEYS, getOrientation } from '../../drive/calibrationSettings';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { DriveBanner } from './DriveBanner';
import { useDriveState } from './DriveSessionContext';
import { LeadMarker } from './LeadMarker';
import { StatusBadges } from './StatusBadges';

/** Vehicles stand on the road below the horizon, so the view is centred a little under it. */
const CENTRE_BELOW_HORIZON = 0.04;
/** A shorter view has no room for the gap between the marker and a banner, so the banner shows it. */
const SHORT_VIEW_HEIGHT = 280;

export function DriveCamera(): ReactElement {
  const { storage } = useServices();
  const geometry = useDriveState((state) => state.cameraGeometry);
  const calibration = geometry && storage.settings.getState()[CALIBRATION_KEYS[getOrientation(geometry)]];
  const centreY = (calibration?.horizonY ?? 0.5) + CENTRE_BELOW_HORIZON;
  return (
    <CameraView
      geometry={geometry}
      framing={{ centreY, minVisibleHeight: 0 }}
      renderOverlay={(view, frame) => {
        const isShort = view.height < SHORT_VIEW_HEIGHT;
        return (
          <>
            {frame && <LeadMarker view={view} frame={frame} isShort={isShort} />}
            <StatusBadges />
            <View style={styles.centre}>{!geometry && <CameraOffLabel />}</View>
            <DriveBanner isShort={isShort} />
          </>
        );
      }}
    />
  );
}

function CameraOffLabel(): ReactElement {
  const messages = useMessages(driveMessages);
  const isStarting = useDriveState((state) => state.notice === null && state.phase === 'running');
  return (
    <>
      <Icon icon={VideoOff} color="textSecondary" size={28} />
      <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {isStarting ? messages.cameraStarting : messages.cameraOff}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
