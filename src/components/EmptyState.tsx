import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  /** Shown under the message. */
  children?: ReactNode;
}

/** A whole-screen state, centred in the space that is left: nothing to show, a failure or a permission. */
export function EmptyState({
  icon,
  iconColor = 'text',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} color={iconColor} size={28} />
      </View>
      <Text variant="title3" role="heading" align="center">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
}));
