import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import type { Settings } from '../../storage/settingsSchema';
import { RowError } from './RowError';
import { SegmentedRow, type SegmentedRowProps } from './SegmentedRow';

interface SettingChoiceProps<Name extends keyof Settings> extends Omit<
  SegmentedRowProps<Settings[Name]>,
  'value' | 'onChange'
> {
  name: Name;
}

export function SettingChoice<Name extends keyof Settings>({
  name,
  ...row
}: SettingChoiceProps<Name>): ReactElement {
  const { storage } = useServices();
  const value = useStore(storage.settings, (settings) => settings[name]);
  const { saveSettings, errorMessage } = useSettingsUpdate();
  return (
    <>
      <SegmentedRow
        {...row}
        value={value}
        onChange={(chosenValue) => saveSettings({ [name]: chosenValue })}
      />
      <RowError message={errorMessage} />
    </>
  );
}
