import { useState } from 'react';
import { useServices } from '../app/ServicesContext';
import type { Settings } from '../storage/settingsSchema';

interface SettingsUpdate {
  /** Returns false, and leaves the settings as they were, when storage refuses the write. */
  saveSettings(patch: Partial<Settings>): boolean;
  /** The last patch, while it remains unsaved. */
  failedPatch: Partial<Settings> | null;
}

export function useSettingsUpdate(): SettingsUpdate {
  const { storage } = useServices();
  const [failedPatch, setFailedPatch] = useState<Partial<Settings> | null>(null);

  function saveSettings(patch: Partial<Settings>): boolean {
    try {
      storage.updateSettings(patch);
      setFailedPatch(null);
      return true;
    } catch {
      setFailedPatch(patch);
      return false;
    }
  }

  return { saveSettings, failedPatch };
}
