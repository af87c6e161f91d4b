import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { CONTROL_FONT_SCALE, DriveControl } from './DriveControl';

export function EmergencyButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { drive } = useServices();
  const label = useMessages(driveMessages).emergency;
  return (
    <DriveControl aria-label={label} onPress={() => drive.openEmergencyContacts()} style={style}>
      <Icon icon={Phone} color="danger" />
      <Text variant="headline" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </DriveControl>
  );
}
