import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { mountCheckMessages } from '../../i18n/messages/mountCheckMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';

export function MountLegend({ isCompact }: { isCompact: boolean }): ReactElement {
  const messages = useMessages(mountCheckMessages);
  const items = [
    { icon: Minus, color: 'accent', title: messages.horizon, hint: messages.horizonHint },
    { icon: Ellipsis, color: 'text', title: messages.bonnet, hint: messages.bonnetHint },
    { icon: Smartphone, color: 'textSecondary', title: messages.mount, hint: messages.mountHint },
  ] as const;
  return (
    <View style={[styles.legend, { gap: isCompact ? 6 : SPACING.buttonGap }]}>
      {items.map(({ icon, color, title, hint }) => (
        <View key={title} accessible style={styles.item}>
          <Icon icon={icon} color={color} strokeWidth={icon === Smartphone ? 2 : 3} />
          <View style={styles.labels}>
            <Text variant={isCompact ? 'callout' : 'headline'} weight="600">
              {title}
            </Text>
            <Text variant={isCompact ? 'caption' : 'callout'} color="textSecondary">
              {hint}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1 },
});
