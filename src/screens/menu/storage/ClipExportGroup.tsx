import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../app/ServicesContext';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { permissionMessages } from '../../../i18n/messages/permissionMessages';
import { storageMessages } from '../../../i18n/messages/storageMessages';
import { useMessages } from '../../../i18n/useMessages';
import { RowError } from '../RowError';
import { RowConfirmation } from './RowConfirmation';
import { type ExportProgress, useClipExport } from './useClipExport';

function ExportResult({ progress }: { progress: ExportProgress }): ReactElement {
  const { devices } = useServices();
  const messages = useMessages(storageMessages);
  const { openSettings, settingsFailed } = useMessages(permissionMessages);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const settingsAction = {
    label: openSettings,
    onPress: () => devices.permissions.openSettings('app').catch(() => setHasOpenFailed(true)),
  };
  return (
    <>
      {progress.savedCount > 0 && (
        <RowConfirmation message={messages.getExportedMessage(progress.savedCount)} />
      )}
      {progress.failedCount > 0 && <RowError message={messages.getExportError(progress.failedCount)} />}
      {progress.status === 'permissionDenied' && (
        <RowError message={messages.exportDenied} action={settingsAction} />
      )}
      {hasOpenFailed && <RowError message={settingsFailed} />}
    </>
  );
}

export function ClipExportGroup({ clipCount }: { clipCount: number }): ReactElement {
  const messages = useMessages(storageMessages);
  const { progress, startExport, stopExport } = useClipExport();
  return (
    <Group title={messages.exportHeading} footnote={messages.exportNote}>
      {progress?.status === 'running' ? (
        <Row
          title={messages.getExportProgress(
            progress.savedCount + progress.failedCount + 1,
            progress.totalCount,
          )}
          trailing={
            <Text weight="600" color="accent">
              {messages.stopExport}
            </Text>
          }
          onPress={stopExport}
        />
      ) : (
        <View>
          <Row
            title={messages.exportAll}
            titleColor="accent"
            trailing={null}
            isDisabled={clipCount === 0}
            onPress={startExport}
          />
          {progress && <ExportResult progress={progress} />}
        </View>
      )}
    </Group>
  );
}
