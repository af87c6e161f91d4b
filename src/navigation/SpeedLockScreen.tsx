import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app/ServicesContext';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useAnnouncement } from '../components/useAnnouncement';
import { appMessages } from '../i18n/messages/appMessages';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';

/** Covers the app while the car moves outside a drive. */
export function SpeedLockScreen(): ReactElement {
  const { drive, navigation } = useServices();
  const isAfterDrive = useStore(navigation, ({ stack }) => stack.at(-1)?.name === 'tripSummary');
  const { speedLock } = useMessages(appMessages);
  const { emergencyContacts } = useMessages(commonMessages);
  useAnnouncement(speedLock.title);
  return (
    <Screen
      footer={
        <Button
          variant="secondaryDanger"
          size="drive"
          icon={Phone}
          label={emergencyContacts}
          onPress={() => drive.openEmergencyContacts()}
        />
      }
    >
      <EmptyState
        icon={Lock}
        title={speedLock.title}
        message={isAfterDrive ? speedLock.afterDriveMessage : speedLock.message}
      />
    </Screen>
  );
}
