import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../i18n/messages/commonMessages';
import { mapMessages } from '../../../i18n/messages/mapMessages';
import { useMessages } from '../../../i18n/useMessages';
import { SPACING } from '../../../theme/metrics';
import { IconButton } from '../../IconButton';
import { InlineError } from '../../InlineError';
import type { Insets } from '../geometry';
import { CoordinateList } from './CoordinateList';
import type { CoordinateRow } from './MapContent';

interface MapFailureProps {
  rows: CoordinateRow[];
  insets: Insets;
  onRetry(): void;
}

export function MapFailure({ rows, insets, onRetry }: MapFailureProps): ReactElement {
  const messages = useMessages(mapMessages);
  const common = useMessages(commonMessages);
  return (
    <ScrollView
      nestedScrollEnabled
      style={{ position: 'absolute', ...insets }}
      contentContainerStyle={styles.content}
    >
      <View style={styles.heading}>
        <InlineError message={messages.loadFailed} style={styles.error} />
        <IconButton
          icon={RotateCw}
          label={common.tryAgain}
          color="accent"
          background={null}
          onPress={onRetry}
        />
      </View>
      <CoordinateList rows={rows} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  error: { flex: 1 },
});
