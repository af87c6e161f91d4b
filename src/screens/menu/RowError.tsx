import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InlineError } from '../../components/InlineError';
import { SPACING } from '../../theme/metrics';

interface RowErrorProps extends Pick<ComponentProps<typeof InlineError>, 'action'> {
  message: string | null;
}

/** A failure, directly under the row of a `Group` that caused it. */
export function RowError({ message, action }: RowErrorProps): ReactElement | null {
  return message === null ? null : <InlineError message={message} action={action} style={styles.error} />;
}

const styles = StyleSheet.create({ error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
