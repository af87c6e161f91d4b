import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import { getInsurers } from '../../content/insurers/getInsurers';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { MenuPage } from './MenuPage';

export function InsurerPickerScreen(): ReactElement {
  const { navigation, storage } = useServices();
  const messages = useMessages(menuMessages);
  const language = useLanguage();
  const selectedId = useStore(storage.settings, (settings) => settings.insurerId);
  const { saveSettings, errorMessage } = useSettingsUpdate();

  // The bundled order is the kana order of the Japanese names.
  const insurers = [...getInsurers()];
  if (language === 'en')
    insurers.sort((a, b) => (a.name.en.toLowerCase() < b.name.en.toLowerCase() ? -1 : 1));

  function renderOption(insurerId: string | null, title: string, subtitle?: string): ReactElement {
    const isSelected = insurerId === selectedId;
    return (
      <Row
        key={insurerId}
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle}
        trailing={isSelected && <Icon icon={Check} color="accent" size={22} />}
        onPress={() => saveSettings({ insurerId }) && navigation.pop()}
      />
    );
  }

  return (
    <MenuPage title={messages.insurer} footer={errorMessage && <InlineError message={errorMessage} />}>
      <Group footnote={messages.insurerListNote}>{renderOption(null, messages.noInsurer)}</Group>
      <Group>
        {insurers.map(({ id, name }) =>
          renderOption(id, name[language], language === 'en' ? name.ja : undefined),
        )}
      </Group>
    </MenuPage>
  );
}
