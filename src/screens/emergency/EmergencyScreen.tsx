import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Button } from '../../components/Button';
import { useControlLayout } from '../../components/camera/useControlLayout';
import { Text } from '../../components/Text';
import type { ImpactReference } from '../../drive/DriveListener';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { emergencyMessages } from '../../i18n/messages/emergencyMessages';
import { useMessages } from '../../i18n/useMessages';
import { useGoBack } from '../../navigation/ScreenContext';
import { SPACING } from '../../theme/metrics';
import { DriveSessionContext } from '../drive/DriveSessionContext';
import { RecordButton } from '../drive/RecordButton';
import { WarningBorder } from '../drive/WarningBorder';
import { AccidentSteps } from './AccidentSteps';
import { CallButtons, MAX_CALLS_FONT_SCALE } from './CallButtons';
import { DispatcherLocation } from './DispatcherLocation';
import { ImpactStatus } from './ImpactStatus';

export function EmergencyScreen({ impact }: { impact?: ImpactReference }): ReactElement {
  const session = useStore(useServices().drive.store, (state) => state.session);
  const messages = useMessages(emergencyMessages);
  const title = useMessages(commonMessages).emergencyContacts;
  const goBack = useGoBack();
  const { isLandscape, isCompact, padding } = useControlLayout();

  const calls = (
    <View style={styles.calls}>
      <View style={styles.heading}>
        <Text
          variant={isCompact ? 'title2' : 'title1'}
          role="heading"
          maxFontSizeMultiplier={MAX_CALLS_FONT_SCALE}
        >
          {title}
        </Text>
        {impact && <ImpactStatus impact={impact} />}
      </View>
      <CallButtons isCompact={isCompact} />
      {session && (
        <Text variant="caption" color="textSecondary" style={styles.heading}>
          {messages.callingPauses}
        </Text>
      )}
    </View>
  );
  const guidance = (
    <View style={styles.guidance}>
      <DispatcherLocation session={session} />
      <AccidentSteps />
    </View>
  );
  const buttons = (
    <View style={styles.buttons}>
      {session && <RecordButton layout="small" style={styles.fill} />}
      <Button
        label={messages.dismiss}
        variant="secondary"
        size="drive"
        onPress={goBack}
        style={styles.fill}
      />
    </View>
  );

  return (
    <DriveSessionContext value={session}>
      <View
        onTouchStart={() => session?.wakeScreen()}
        style={[styles.screen, isLandscape && styles.landscape, padding]}
      >
        {isLandscape && <ScrollView style={styles.fill}>{calls}</ScrollView>}
        <View style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            {!isLandscape && calls}
            {guidance}
          </ScrollView>
          {buttons}
        </View>
      </View>
      {session && <WarningBorder />}
    </DriveSessionContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.buttonGap },
  landscape: { flexDirection: 'row', gap: SPACING.xl },
  fill: { flex: 1 },
  content: { gap: SPACING.xl, paddingBottom: SPACING.sm },
  calls: { gap: SPACING.md },
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  guidance: { gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.buttonGap },
});
