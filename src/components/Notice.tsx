import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  tone: 'accent' | 'caution';
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** Shown under the message. */
  children?: ReactNode;
}

/** A card that tells the user something without blocking the screen. */
export function Notice({
  icon,
  tone,
  title,
  message,
  action,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  return (
    <View style={styles.card}>
      <Icon icon={icon} color={tone} size={22} />
      <View style={[styles.body, !action && styles.bodyWithoutAction]}>
        <Text variant="headline" role="heading" style={onDismiss && styles.titleBesideButton}>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {message}
        </Text>
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="callout" weight="600" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            label={messages.close}
            color="textSecondary"
            background={null}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, gap: 2 },
  bodyWithoutAction: { paddingBottom: SPACING.md },
  titleBesideButton: { marginRight: SPACING.xxl },
  action: { minHeight: SIZE.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
  dismiss: { position: 'absolute', top: 5, right: 2 },
}));
