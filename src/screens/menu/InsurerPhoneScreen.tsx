import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { useSettingsUpdate } from '../../components/useSettingsUpdate';
import { parsePhoneNumber } from '../../content/phoneNumber/parsePhoneNumber';
import { insurerPhoneMessages } from '../../i18n/messages/insurerPhoneMessages';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useMessages } from '../../i18n/useMessages';
import { useBackGuard } from '../../navigation/ScreenContext';
import { MenuPage } from './MenuPage';
import { PhoneNumberField } from './PhoneNumberField';

export function InsurerPhoneScreen(): ReactElement {
  const { navigation, storage } = useServices();
  const messages = useMessages(insurerPhoneMessages);
  const { insurerPhone: title } = useMessages(menuMessages);
  const { saveSettings, errorMessage: saveErrorMessage } = useSettingsUpdate();
  const [savedText] = useState(() => storage.settings.getState().insurerPhone ?? '');
  const [text, setText] = useState(savedText);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function askToDiscard(): void {
    Keyboard.dismiss();
    setIsAskingToDiscard(true);
  }
  useBackGuard(text.trim() === savedText ? null : askToDiscard);

  function changeText(newText: string): void {
    setText(newText);
    setRefusalMessage(null);
  }

  function saveNumber(): void {
    const parsed = parsePhoneNumber(text);
    if (!parsed.isValid && parsed.reason !== 'empty')
      return setRefusalMessage(messages.refusals[parsed.reason]);
    const insurerPhone = parsed.isValid ? parsed.number : null;
    // Whoever has answered here is not asked on Home, even after removing the number.
    if (saveSettings({ insurerPhone, isInsurerPromptDismissed: true })) navigation.pop();
  }

  const isRemoval = savedText !== '' && text === '';
  return (
    <>
      <MenuPage title={title} footer={<Button label={messages.save} onPress={saveNumber} />}>
        <PhoneNumberField
          text={text}
          hint={isRemoval ? messages.removalNote : messages.example}
          errorMessage={refusalMessage ?? saveErrorMessage}
          onChangeText={changeText}
          onSubmit={saveNumber}
        />
        <Text variant="callout" color="textSecondary">
          {messages.explanation}
        </Text>
      </MenuPage>
      <ConfirmSheet
        isVisible={isAskingToDiscard}
        title={messages.discardTitle}
        message={messages.discardMessage}
        confirmLabel={messages.discard}
        cancelLabel={messages.keepEditing}
        onConfirm={navigation.pop}
        onCancel={() => setIsAskingToDiscard(false)}
      />
    </>
  );
}
