import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface InlineErrorProps {
  /** Says what happened and what was kept. */
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ message, action, style }: InlineErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[styles.error, style]}>
      <Icon icon={TriangleAlert} color="caution" size={20} />
      <View style={styles.body}>
        <Text variant="callout" color="caution" role="alert">
          {message}
        </Text>
        {action && (
          <Button
            variant="secondary"
            size="compact"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.sm },
  body: { flex: 1, gap: SPACING.sm },
  action: { alignSelf: 'flex-start' },
});
