import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { storageMessages } from '../../../i18n/messages/storageMessages';
import { useMessages } from '../../../i18n/useMessages';
import { KEYS } from '../../../storage/storageLayout';

export function DamageNotice({ locations }: { locations: string[] }): ReactElement | null {
  const messages = useMessages(storageMessages);
  if (locations.length === 0) return null;
  return (
    <Notice
      icon={TriangleAlert}
      tone="caution"
      title={messages.damagedTitle}
      message={messages.getDamagedMessage(locations.length)}
    >
      {locations.includes(KEYS.settings) && (
        <Text variant="callout" weight="500">
          {messages.damagedSettings}
        </Text>
      )}
    </Notice>
  );
}
