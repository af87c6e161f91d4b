import type { ReactElement } from 'react';
import { useServices } from '../../../app/ServicesContext';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { licenceMessages } from '../../../i18n/messages/licenceMessages';
import { menuMessages } from '../../../i18n/messages/menuMessages';
import { useMessages } from '../../../i18n/useMessages';
import { LinkRow } from '../LinkRow';
import { MenuPage } from '../MenuPage';
import type { Licence } from './Licence';
import licences from './licences.json';

const ODBL_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';
const OPEN_STREET_MAP_URL = 'https://www.openstreetmap.org/copyright';

export function LicencesScreen(): ReactElement {
  const { navigation } = useServices();
  const messages = useMessages(licenceMessages);
  const { licences: title } = useMessages(menuMessages);
  const { regions, facilities, slogans, advice } = messages.credits;

  function renderRows(kind: Licence['kind']): ReactElement[] {
    return licences
      .filter((licence) => licence.kind === kind)
      .map(({ name, licenceId }) => (
        <Row
          key={name}
          title={name}
          subtitle={licenceId}
          onPress={() => navigation.push({ name: 'licenceText', licenceName: name })}
        />
      ));
  }

  return (
    <MenuPage title={title}>
      <Group title={messages.dataHeading}>
        <LinkRow title={regions.title} subtitle={regions.body} url={ODBL_URL} />
        <LinkRow title={facilities.title} subtitle={facilities.body} url={OPEN_STREET_MAP_URL} />
        <Row title={slogans.title} subtitle={slogans.body} />
        <Row title={advice.title} subtitle={advice.body} />
      </Group>
      <Group title={messages.modelHeading} footnote={messages.modelNote}>
        {renderRows('model')}
      </Group>
      <Group title={messages.librariesHeading}>{renderRows('library')}</Group>
    </MenuPage>
  );
}
