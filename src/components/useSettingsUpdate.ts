import { useState } from 'react';
import { useServices } from '../app/ServicesContext';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import type { Settings } from '../storage/settingsSchema';
import { KEYS } from '../storage/storageLayout';

interface SettingsUpdate {
  /** Returns false, and leaves the settings as they were, when storage refuses the write. */
  saveSettings(patch: Partial<Settings>): boolean;
  /** What to tell the user while the last save has failed. */
  errorMessage: string | null;
}

export function useSettingsUpdate(): SettingsUpdate {
  const { storage } = useServices();
  const messages = useMessages(commonMessages);
  const [hasFailed, setHasFailed] = useState(false);

  function saveSettings(patch: Partial<Settings>): boolean {
    const isSaved = storage.problems.attempt(KEYS.settings, () => storage.updateSettings(patch));
    setHasFailed(!isSaved);
    return isSaved;
  }

  return { saveSettings, errorMessage: hasFailed ? messages.saveFailed : null };
}
