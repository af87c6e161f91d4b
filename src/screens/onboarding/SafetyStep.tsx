import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import { safetyMessages } from '../../i18n/messages/safetyMessages';
import { useMessages } from '../../i18n/useMessages';
import { SafetyNotice } from './SafetyNotice';

export function SafetyStep({ onAccepted }: { onAccepted(): void }): ReactElement {
  const messages = useMessages(safetyMessages);
  const { saveSettings, errorMessage } = useSettingsUpdate();

  function acceptNotice(): void {
    if (saveSettings({ safetyAccepted: true })) onAccepted();
  }

  return (
    <Screen
      background="surface"
      footer={
        <>
          {errorMessage ? (
            <InlineError message={errorMessage} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {messages.nextSteps}
            </Text>
          )}
          <Button label={messages.accept} onPress={acceptNotice} />
        </>
      }
    >
      <SafetyNotice />
    </Screen>
  );
}
