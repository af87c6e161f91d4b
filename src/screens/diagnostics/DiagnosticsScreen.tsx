import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { Announcer } from '../../drive/Announcer';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { MenuPage } from '../menu/MenuPage';
import { CameraReadings } from './CameraReadings';
import { DiagnosticsSession } from './DiagnosticsSession';
import { PhoneReadings } from './PhoneReadings';
import { SensorReadings } from './SensorReadings';
import { TestClipSheet } from './TestClipSheet';

/** Runs the camera and sensors only while the screen is in front. */
function useDiagnosticsSession(): DiagnosticsSession {
  const { devices, storage } = useServices();
  const [session] = useState(() => new DiagnosticsSession(devices, storage));
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? session.start() : undefined), [session, isVisible]);
  return session;
}

export function DiagnosticsScreen(): ReactElement {
  const { devices } = useServices();
  const messages = useMessages(diagnosticsMessages);
  const session = useDiagnosticsSession();
  const state = useStore(session.store);
  const { camera, testClip, errors } = state;

  const footer = (
    <>
      {testClip.status === 'failed' && (
        <InlineError message={messages.clip.getRecordingError(testClip.cause)} />
      )}
      {testClip.status === 'recording' && (
        <Text variant="callout" color="textSecondary" align="center" role="status">
          {messages.clip.recording}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Volume2}
          label={messages.testAlert}
          // A new announcer each time, since one would not repeat the warning within 10 s.
          onPress={() => new Announcer(devices).raise('closeFollow')}
          style={styles.button}
        />
        <Button
          icon={Video}
          label={messages.testClip}
          isDisabled={!camera}
          isBusy={testClip.status === 'recording'}
          onPress={() => void session.recordTestClip()}
          style={styles.button}
        />
      </View>
    </>
  );
  return (
    <MenuPage title={messages.title} subtitle={messages.subtitle} footer={footer}>
      <CameraReadings state={state} />
      <SensorReadings state={state} />
      <PhoneReadings />
      <Group title={messages.errors.title}>
        {(errors.length > 0 ? errors : [messages.errors.none]).map((text) => (
          <Text key={text} variant="callout" color="textSecondary" selectable style={styles.error}>
            {text}
          </Text>
        ))}
      </Group>
      {testClip.status === 'recorded' && (
        <TestClipSheet clip={testClip.clip} onClose={() => session.discardTestClip()} />
      )}
    </MenuPage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.buttonGap },
  button: { flexGrow: 1 },
  error: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
