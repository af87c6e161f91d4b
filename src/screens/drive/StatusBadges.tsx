import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { RecorderState } from '../../drive/DriveState';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useDriveState } from './DriveSessionContext';

const RECORDER_BADGES: Record<
  RecorderState,
  { tone: 'camera' | 'caution'; icon: LucideIcon; iconColor?: ColorToken }
> = {
  off: { tone: 'camera', icon: VideoOff, iconColor: 'caution' },
  filling: { tone: 'camera', icon: Hourglass },
  ready: { tone: 'camera', icon: RotateCcw, iconColor: 'accent' },
  saving: { tone: 'camera', icon: CircleDot, iconColor: 'danger' },
  lowStorage: { tone: 'caution', icon: HardDrive },
  failed: { tone: 'caution', icon: TriangleAlert },
};

export function StatusBadges(): ReactElement {
  const messages = useMessages(driveMessages);
  const hasFix = useDriveState((state) => state.hasFix);
  const recorder = useDriveState((state) => state.recorder);
  return (
    <View style={styles.row}>
      {hasFix ? (
        <Badge tone="camera" icon={LocateFixed} iconColor="accent" label={messages.gps} />
      ) : (
        <Badge tone="caution" icon={LocateOff} label={messages.noGps} />
      )}
      <Badge {...RECORDER_BADGES[recorder]} label={messages.recorderBadges[recorder]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    margin: SPACING.md,
    marginBottom: 0,
  },
});
