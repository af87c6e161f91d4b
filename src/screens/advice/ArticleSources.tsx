import type { ReactElement } from 'react';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { OfflineLabel } from '../../components/OfflineLabel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useObservableValue } from '../../components/useObservableValue';
import type { AdviceArticle } from '../../content/advice/AdviceArticle';
import { getSources } from '../../content/advice/getSources';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { LinkRow } from '../menu/LinkRow';

export function ArticleSources({ article }: { article: AdviceArticle }): ReactElement {
  const messages = useMessages(adviceMessages);
  const language = useLanguage();
  const isOnline = useObservableValue(useServices().devices.status.isOnline);
  const sources = getSources(article);
  if (sources.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {messages.disclaimer} {messages.unchecked}
      </Text>
    );
  }
  return (
    <Group title={messages.sources} accessory={!isOnline && <OfflineLabel />} footnote={messages.disclaimer}>
      {sources.map(({ id, name, url }) =>
        url === null ? (
          <Row key={id} title={name[language]} />
        ) : (
          <LinkRow key={id} title={name[language]} url={url} isDisabled={!isOnline} />
        ),
      )}
    </Group>
  );
}
