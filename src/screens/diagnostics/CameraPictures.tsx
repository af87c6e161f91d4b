import ScanSearch from 'lucide-react-native/icons/scan-search';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from '../../analysis/vision/detector/modelShape';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { encodeBitmapUri } from './encodeBitmapUri';

function Picture({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.picture}>
      <View style={styles.frame}>{children}</View>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

interface CameraPicturesProps {
  hasCameraProblem: boolean;
  modelInput: Float32Array | undefined;
}

/** The live picture beside the detector's input, which shows a wrong rotation or colour order at a glance. */
export function CameraPictures({ hasCameraProblem, modelInput }: CameraPicturesProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(diagnosticsMessages).camera;
  const { CameraPreview } = useServices().devices.views;
  const source = useMemo(
    () => modelInput && { uri: encodeBitmapUri(modelInput, MODEL_INPUT_WIDTH_PX, MODEL_INPUT_HEIGHT_PX) },
    [modelInput],
  );
  return (
    <View style={styles.pictures}>
      <Picture caption={messages.preview}>
        {hasCameraProblem ? <Icon icon={VideoOff} color="outline" /> : <CameraPreview />}
      </Picture>
      <Picture caption={messages.detectorInput}>
        {source ? (
          <Image testID="detector-input" source={source} fadeDuration={0} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon icon={ScanSearch} color="outline" />
        )}
      </Picture>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pictures: { flexDirection: 'row', gap: SPACING.buttonGap, padding: SPACING.md },
  picture: { flex: 1, gap: 6 },
  frame: {
    aspectRatio: MODEL_INPUT_WIDTH_PX / MODEL_INPUT_HEIGHT_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.segment,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
