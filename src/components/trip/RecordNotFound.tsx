import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { useMessages } from '../../i18n/useMessages';
import { useGoBack } from '../../navigation/ScreenContext';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** The whole screen of a trip or clip that does not exist. */
export function RecordNotFound({ title, message }: { title: string; message: string }): ReactElement {
  const common = useMessages(commonMessages);
  const goBack = useGoBack();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        iconColor="caution"
        title={title}
        message={message}
        action={{ label: common.close, onPress: goBack }}
      />
    </Screen>
  );
}
