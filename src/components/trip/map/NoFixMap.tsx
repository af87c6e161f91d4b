import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapMessages } from '../../../i18n/messages/mapMessages';
import { useMessages } from '../../../i18n/useMessages';
import { SPACING } from '../../../theme/metrics';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import type { Insets } from '../geometry';

/** Takes the place of the map of a trip or clip that has no position. */
export function NoFixMap({ insets }: { insets: Insets }): ReactElement {
  const messages = useMessages(mapMessages);
  return (
    <View accessible style={[styles.state, insets]}>
      <Icon icon={LocateOff} color="textSecondary" size={28} />
      <Text variant="headline" align="center" maxFontSizeMultiplier={1.3} style={styles.title}>
        {messages.noFixTitle}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {messages.noFixMessage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.md,
  },
  title: { marginTop: SPACING.xs },
});
