import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface InlineConfirmationProps {
  message: string;
  color: 'accent' | 'textSecondary';
  style: StyleProp<ViewStyle>;
}

export function InlineConfirmation({ message, color, style }: InlineConfirmationProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[styles.confirmation, style]}>
      <Icon icon={CircleCheck} color="accent" size={20} />
      <Text variant="callout" color={color} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
