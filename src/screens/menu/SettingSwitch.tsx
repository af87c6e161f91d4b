import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import { RowError } from './RowError';

interface SettingSwitchProps {
  name: 'alertsOn' | 'tapToRecord' | 'checkEveryTrip';
  title: string;
  subtitle?: string;
}

export function SettingSwitch({ name, title, subtitle }: SettingSwitchProps): ReactElement {
  const { storage } = useServices();
  const isOn = useStore(storage.settings, (settings) => settings[name]);
  const { saveSettings, errorMessage } = useSettingsUpdate();
  return (
    <>
      <SwitchRow
        title={title}
        subtitle={subtitle}
        isOn={isOn}
        onChange={(value) => saveSettings({ [name]: value })}
      />
      <RowError message={errorMessage} />
    </>
  );
}
