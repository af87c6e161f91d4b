import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useExternalUrl } from '../../components/useExternalUrl';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { useMessages } from '../../i18n/useMessages';
import { RowError } from './RowError';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  url: string;
  isDisabled?: boolean;
}

/** Opens `url` in the external browser. */
export function LinkRow({ title, subtitle, url, isDisabled }: LinkRowProps): ReactElement {
  const messages = useMessages(menuMessages);
  const { openUrl, hasFailed } = useExternalUrl();
  return (
    <>
      <Row
        role="link"
        title={title}
        subtitle={subtitle}
        isDisabled={isDisabled}
        trailing={<Icon icon={ExternalLink} color="outline" size={20} />}
        onPress={() => openUrl(url)}
      />
      <RowError message={hasFailed ? messages.linkFailed : null} />
    </>
  );
}
