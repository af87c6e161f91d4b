import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme/metrics';
import { CameraNotice } from './CameraNotice';
import { FacilityPrompt } from './FacilityPrompt';
import { HomeHeading } from './HomeHeading';
import { InsurerPrompt } from './InsurerPrompt';
import { RecoveryNotice } from './RecoveryNotice';
import { StartDriveButton } from './StartDriveButton';

export function HomeScreen(): ReactElement {
  return (
    <>
      <Screen contentStyle={styles.content}>
        <HomeHeading />
        <StartDriveButton />
        <RecoveryNotice />
        <CameraNotice />
        <InsurerPrompt />
      </Screen>
      <FacilityPrompt />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
