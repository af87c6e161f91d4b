import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../theme/metrics';

interface MenuPageProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of the screens that Menu opens. */
export function MenuPage({ title, subtitle, footer, children }: MenuPageProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl, paddingTop: SPACING.md } });
