import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InlineConfirmation } from '../../../components/InlineConfirmation';
import { SPACING } from '../../../theme/metrics';

/** A success, directly under the row of a `Group` that caused it. */
export function RowConfirmation({ message }: { message: string }): ReactElement {
  return <InlineConfirmation message={message} color="textSecondary" style={styles.confirmation} />;
}

const styles = StyleSheet.create({
  confirmation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
