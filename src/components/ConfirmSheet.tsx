import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { SPACING } from '../theme/metrics';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible?: boolean;
  title: string;
  /** Names what will be removed. */
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Why the last confirmation failed. */
  errorMessage?: string | null;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <BottomSheet isVisible={isVisible} onClose={onCancel}>
      <View style={styles.texts}>
        <Text variant="title2" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {errorMessage ? <InlineError message={errorMessage} /> : null}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="danger"
          label={confirmLabel ?? messages.delete}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel ?? messages.cancel} onPress={onCancel} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm, marginBottom: SPACING.xxl },
  buttons: { gap: SPACING.buttonGap },
});
