import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useMessages } from '../../i18n/useMessages';
import { SafetyNotice } from '../onboarding/SafetyNotice';

export function SafetyNoticeScreen(): ReactElement {
  const messages = useMessages(menuMessages);
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={messages.safetyNotice} buttonBackground="fill" />}
    >
      <SafetyNotice />
    </Screen>
  );
}
