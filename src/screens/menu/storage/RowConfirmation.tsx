import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { SPACING } from '../../../theme/metrics';

/** A success, directly under the row of a `Group` that caused it. */
export function RowConfirmation({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.confirmation}>
      <Icon icon={CircleCheck} color="accent" size={20} />
      <Text variant="callout" color="textSecondary" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
});
