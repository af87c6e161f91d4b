import type { ReactElement } from 'react';
import { menuMessages } from '../../../i18n/messages/menuMessages';
import { useMessages } from '../../../i18n/useMessages';
import { MenuPage } from '../MenuPage';
import { ClipExportGroup } from './ClipExportGroup';
import { OldTripsGroup } from './OldTripsGroup';
import { UsageSummary } from './UsageSummary';
import { useStorageReport } from './useStorageReport';

export function StorageScreen(): ReactElement {
  const messages = useMessages(menuMessages);
  const { usage } = useStorageReport();
  return (
    <MenuPage title={messages.storage}>
      <UsageSummary usage={usage} />
      <ClipExportGroup clipCount={usage.clipCount} />
      <OldTripsGroup />
    </MenuPage>
  );
}
