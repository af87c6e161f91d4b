import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { WARNING_GAPS_S } from '../../analysis/alerts/warningGaps';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useMessages } from '../../i18n/useMessages';
import { IMPACT_THRESHOLDS_G, settingsSchema, SPEED_THRESHOLDS_KMH } from '../../storage/settingsSchema';
import { SettingChoice } from './SettingChoice';
import { SettingSwitch } from './SettingSwitch';

export function DriveSettings(): ReactElement {
  const { storage } = useServices();
  const messages = useMessages(menuMessages);
  const { alertsOn, followSensitivity } = useStore(storage.settings);
  const sensitivities = settingsSchema.entries.followSensitivity.options;
  return (
    <Group title={messages.driveSettings}>
      <SettingSwitch
        name="alertsOn"
        title={messages.alerts}
        subtitle={alertsOn ? undefined : messages.alertsOff}
      />
      <SettingChoice
        name="followSensitivity"
        label={messages.sensitivity}
        hint={messages.getSensitivityHint(WARNING_GAPS_S[followSensitivity].toFixed(1))}
        options={sensitivities.map((value) => ({ value, label: messages.sensitivities[value] }))}
      />
      <SettingChoice
        name="dimAfterMin"
        label={messages.dimScreen}
        options={[
          { value: 5, label: messages.dimAfterFiveMinutes },
          { value: null, label: messages.dimNever },
        ]}
      />
      <SettingSwitch name="tapToRecord" title={messages.tapToRecord} />
    </Group>
  );
}

export function ThresholdSettings(): ReactElement {
  const messages = useMessages(menuMessages);
  return (
    <Group title={messages.thresholds} footnote={messages.thresholdsNote}>
      <SettingChoice
        name="impactThresholdG"
        label={messages.impactThreshold}
        hint={messages.impactThresholdHint}
        options={IMPACT_THRESHOLDS_G.map((value) => ({ value, label: `${value.toFixed(1)} g` }))}
      />
      <SettingChoice
        name="speedThresholdKmh"
        label={messages.speedThreshold}
        hint={messages.speedThresholdHint}
        options={SPEED_THRESHOLDS_KMH.map((value) => ({ value, label: String(value) }))}
      />
    </Group>
  );
}
