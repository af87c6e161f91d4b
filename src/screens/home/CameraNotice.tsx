import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import { Notice } from '../../components/Notice';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useMessages } from '../../i18n/useMessages';

/** A drive starts without the camera, so Home says beforehand what it will lack. */
export function CameraNotice(): ReactElement | null {
  const { devices, navigation } = useServices();
  const messages = useMessages(homeMessages).cameraNotice;
  const isVisible = useIsScreenVisible();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    // Android reports a refusal as `undetermined`.
    void devices.permissions.check('camera').then((state) => setIsDenied(state !== 'granted'));
  }, [devices, isVisible]);

  if (!isDenied) return null;
  return (
    <Notice
      icon={VideoOff}
      tone="caution"
      title={messages.title}
      message={messages.message}
      action={{
        label: messages.action,
        onPress: () => navigation.push({ name: 'permissionHelp', problem: 'cameraDenied' }),
      }}
    />
  );
}
