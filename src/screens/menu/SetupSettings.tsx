import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useMessages } from '../../i18n/useMessages';
import { SettingSwitch } from './SettingSwitch';

export function SetupSettings(): ReactElement {
  const { navigation, storage } = useServices();
  const messages = useMessages(menuMessages);
  const { insurerPhone, calibration, landscapeCalibration } = useStore(storage.settings);
  return (
    <Group title={messages.setup}>
      <Row
        title={messages.insurerPhone}
        value={insurerPhone ?? messages.notSet}
        onPress={() => navigation.push({ name: 'insurerPhone' })}
      />
      <Row
        title={messages.mountCheck}
        value={calibration || landscapeCalibration ? messages.calibrated : messages.notCalibrated}
        onPress={() => navigation.push({ name: 'mountCheck', next: 'back' })}
      />
      <SettingSwitch name="checkEveryTrip" title={messages.checkEveryTrip} />
    </Group>
  );
}
