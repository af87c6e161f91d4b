import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { appMessages } from '../i18n/messages/appMessages';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { SPACING } from '../theme/metrics';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Text } from './Text';

interface FailureScreenProps {
  kind: 'storageFailure' | 'screenFailure';
  error: unknown;
  onRetry(): void;
}

/** Uses no service, since the services may be what failed. */
export function FailureScreen({ kind, error, onRetry }: FailureScreenProps): ReactElement {
  const messages = useMessages(appMessages);
  const { tryAgain } = useMessages(commonMessages);
  return (
    <Screen
      footer={
        <Text variant="callout" weight="600" align="center">
          {messages.emergencyNumbers}
        </Text>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        iconColor="caution"
        title={messages[kind].title}
        message={messages[kind].message}
        action={{ label: tryAgain, onPress: onRetry }}
      >
        <Text variant="caption" color="textSecondary" align="center" selectable style={styles.details}>
          {String(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { maxWidth: 320, marginTop: SPACING.sm } });
