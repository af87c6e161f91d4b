import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineLabel(): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <View style={styles.label}>
      <Icon icon={WifiOff} color="caution" size={16} />
      <Text variant="caption" weight="600" color="caution">
        {messages.offline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
