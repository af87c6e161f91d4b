import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { PermissionProblem } from '../../navigation/Route';
import { useGoBack } from '../../navigation/ScreenContext';
import { SIZE } from '../../theme/metrics';
import { ProblemExplanation } from './ProblemExplanation';

/** Says why a drive or the mount check cannot start, and closes once the cause is gone. */
export function PermissionHelpScreen({ problem }: { problem: PermissionProblem }): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader />} contentStyle={styles.content}>
      <ProblemExplanation initialProblem={problem} onResolved={goBack} />
    </Screen>
  );
}

// Balances the header, so that the explanation is centred on the screen.
const styles = StyleSheet.create({ content: { paddingBottom: 2 * SIZE.touchTarget } });
