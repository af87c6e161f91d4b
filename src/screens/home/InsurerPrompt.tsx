import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { InlineError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useMessages } from '../../i18n/useMessages';

export function InsurerPrompt(): ReactElement | null {
  const { navigation, storage } = useServices();
  const messages = useMessages(homeMessages).insurerPrompt;
  const { saveSettings, errorMessage } = useSettingsUpdate();
  const isDue = useStore(storage.settings, (state) => !state.insurerPhone && !state.isInsurerPromptDismissed);
  if (!isDue) return null;
  return (
    <Notice
      icon={Shield}
      tone="accent"
      title={messages.title}
      message={messages.message}
      action={{ label: messages.action, onPress: () => navigation.push({ name: 'insurerPhone' }) }}
      onDismiss={() => saveSettings({ isInsurerPromptDismissed: true })}
    >
      {errorMessage && <InlineError message={errorMessage} />}
    </Notice>
  );
}
