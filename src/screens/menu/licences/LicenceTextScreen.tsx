import type { ReactElement } from 'react';
import { Group } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { licenceMessages } from '../../../i18n/messages/licenceMessages';
import { useMessages } from '../../../i18n/useMessages';
import { LinkRow } from '../LinkRow';
import { MenuPage } from '../MenuPage';
import licences from './licences.json';

export function LicenceTextScreen({ licenceName }: { licenceName: string }): ReactElement {
  const messages = useMessages(licenceMessages);
  const licence = licences.find(({ name }) => name === licenceName);
  if (!licence) throw new Error(`licenceName "${licenceName}" is not in licences.json.`);
  // One view for each paragraph: iOS leaves a text view blank when it is taller than the GPU's texture limit.
  const paragraphs = (licence.text ?? messages.noText).split('\n\n');
  return (
    <MenuPage title={licence.name} subtitle={licence.licenceId}>
      <Group>
        <LinkRow title={messages.source} url={licence.sourceUrl} />
      </Group>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="callout" color="textSecondary" selectable>
          {paragraph}
        </Text>
      ))}
    </MenuPage>
  );
}
