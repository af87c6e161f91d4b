import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { OfflineLabel } from '../../components/OfflineLabel';
import { Row } from '../../components/Row';
import { useObservableValue } from '../../components/useObservableValue';
import { getInsurers } from '../../content/insurers/getInsurers';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { LinkRow } from './LinkRow';

export function PolicyholderLinks(): ReactElement {
  const { devices, navigation, storage } = useServices();
  const messages = useMessages(menuMessages);
  const language = useLanguage();
  const isOffline = !useObservableValue(devices.status.isOnline);
  const insurerId = useStore(storage.settings, (settings) => settings.insurerId);
  const insurer = getInsurers().find(({ id }) => id === insurerId);
  const signInNote = insurer?.accountUrl ? undefined : messages.signInNote;
  return (
    <Group
      title={messages.policyholders}
      accessory={isOffline && <OfflineLabel />}
      footnote={insurer ? signInNote : messages.chooseInsurerNote}
    >
      <Row
        title={messages.insurer}
        value={insurer?.name[language] ?? messages.notSet}
        onPress={() => navigation.push({ name: 'insurerPicker' })}
      />
      {insurer && <LinkRow title={messages.insurerWebsite} url={insurer.websiteUrl} isDisabled={isOffline} />}
      {insurer?.accountUrl && (
        <LinkRow title={messages.insurerAccount} url={insurer.accountUrl} isDisabled={isOffline} />
      )}
    </Group>
  );
}
