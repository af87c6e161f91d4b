import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../app/ServicesContext';
import { Icon } from '../../../components/Icon';
import { getClipTiming } from '../../../components/trip/getClipTiming';
import type { Clip } from '../../../storage/recordSchemas';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS } from '../../../theme/metrics';

/** The picture at the trigger, under a play symbol. */
export function ClipThumbnail({ clip }: { clip: Clip }): ReactElement {
  const styles = useStyles();
  const { VideoThumbnail } = useServices().devices.views;
  return (
    <View style={styles.thumbnail}>
      <VideoThumbnail
        filePath={clip.filePath}
        positionMs={clip.fileOffsetMs + getClipTiming(clip).nearestTriggerMs}
      />
      <View style={styles.playDisc}>
        <Icon icon={Play} color="onCameraChip" size={11} isFilled />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: {
    width: 68,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.segment,
    backgroundColor: colors.fill,
  },
  playDisc: { padding: 6, borderRadius: RADIUS.round, backgroundColor: colors.cameraChip },
}));
