import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { serializeRecord, type RecordStore } from './RecordStore';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settingsSchema';
import { KEYS } from './storageLayout';

const settingsPatchSchema = v.partial(settingsSchema);

export interface SettingsStorage {
  settings: Pick<StoreApi<Settings>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Persists `patch`. Throws when it is invalid or cannot be written, and then changes nothing. */
  updateSettings(patch: Partial<Settings>): void;
}

/**
 * Each changed field is a JSON line of its own under one key: an update is atomic, and damage resets only the
 * fields that it touches to their defaults.
 */
export function openSettings(records: RecordStore): SettingsStorage {
  let changedFields: Partial<Settings> = {};
  const damagedLines: string[] = [];
  for (const line of records.keyValues.get(KEYS.settings)?.split('\n') ?? []) {
    const field = records.parse(KEYS.settings, settingsPatchSchema, line);
    if (field) Object.assign(changedFields, field);
    else damagedLines.push(line);
  }
  const settings = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...changedFields }));

  function updateSettings(patch: Partial<Settings>): void {
    v.assert(settingsSchema, { ...settings.getState(), ...patch });
    const fields = { ...changedFields, ...patch };
    const lines = Object.entries(fields).map(([name, value]) =>
      serializeRecord(settingsPatchSchema, { [name]: value }),
    );
    records.keyValues.set(KEYS.settings, [...damagedLines, ...lines].join('\n'));
    changedFields = fields;
    settings.setState(patch);
  }

  return { settings, updateSettings };
}
