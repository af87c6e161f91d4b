import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Moon from 'lucide-react-native/icons/moon';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { safetyMessages } from '../../i18n/messages/safetyMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';

const WARNINGS = [
  { name: 'attention', icon: Eye },
  { name: 'mount', icon: Smartphone },
  { name: 'detection', icon: Moon },
  { name: 'recording', icon: Video },
  { name: 'interruptions', icon: PhoneIncoming },
  { name: 'location', icon: LocateFixed },
  { name: 'heat', icon: Thermometer },
  { name: 'resources', icon: BatteryMedium },
  { name: 'diagnosis', icon: Gauge },
  { name: 'privacy', icon: CloudOff },
] as const;

/** The usage warnings, shown at first launch and from Menu. */
export function SafetyNotice(): ReactElement {
  const messages = useMessages(safetyMessages);
  return (
    <View>
      <ScreenTitle title={messages.title} />
      <Text color="textSecondary">{messages.introduction}</Text>
      <View style={styles.warnings}>
        {WARNINGS.map(({ name, icon }) => (
          <View key={name} accessible style={styles.warning}>
            <Icon icon={icon} color="accent" />
            <View style={styles.texts}>
              <Text variant="headline">{messages.warnings[name].title}</Text>
              <Text variant="callout" color="textSecondary">
                {messages.warnings[name].body}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { marginTop: SPACING.xxl, gap: SPACING.xl },
  warning: { flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
