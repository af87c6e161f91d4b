import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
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
  const { devices } = useServices();
  const messages = useMessages(menuMessages);
  const [hasFailed, setHasFailed] = useState(false);

  function openLink(): void {
    setHasFailed(false);
    devices.externalApps.openUrl(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Row
        role="link"
        title={title}
        subtitle={subtitle}
        isDisabled={isDisabled}
        trailing={<Icon icon={ExternalLink} color="outline" size={20} />}
        onPress={openLink}
      />
      <RowError message={hasFailed ? messages.linkFailed : null} />
    </>
  );
}
