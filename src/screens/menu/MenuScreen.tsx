import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { menuMessages } from '../../i18n/messages/menuMessages';
import { formatBytes } from '../../i18n/quantityFormatters';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { DriveSettings, ThresholdSettings } from './DriveSettings';
import { PolicyholderLinks } from './PolicyholderLinks';
import { SetupSettings } from './SetupSettings';
import { DamageNotice } from './storage/DamageNotice';
import { useStorageReport } from './storage/useStorageReport';

export function MenuScreen(): ReactElement {
  const styles = useStyles();
  const { drive, navigation } = useServices();
  const messages = useMessages(menuMessages);
  const { emergencyContacts, tabs } = useMessages(commonMessages);
  const { usage, damagedLocations } = useStorageReport();

  const emergencyButton = (
    <Touchable
      aria-label={emergencyContacts}
      onPress={() => drive.openEmergencyContacts()}
      style={styles.emergency}
    >
      <Icon icon={Phone} color="danger" size={18} />
      <Text variant="callout" weight="600" color="danger" maxFontSizeMultiplier={1.3}>
        {messages.emergency}
      </Text>
    </Touchable>
  );
  return (
    <Screen>
      <ScreenTitle title={tabs.menu} trailing={emergencyButton} />
      <View style={styles.groups}>
        <DamageNotice locations={damagedLocations} />
        <DriveSettings />
        <SetupSettings />
        <PolicyholderLinks />
        <ThresholdSettings />
        <Group footnote={messages.privacyNote}>
          <Row
            title={messages.storage}
            value={formatBytes(usage.clipBytes + usage.routeBytes)}
            onPress={() => navigation.push({ name: 'storage' })}
          />
        </Group>
        <Group>
          <Row title={messages.safetyNotice} onPress={() => navigation.push({ name: 'safetyNotice' })} />
          <Row title={messages.licences} onPress={() => navigation.push({ name: 'licences' })} />
          <Row title={messages.diagnostics} onPress={() => navigation.push({ name: 'diagnostics' })} />
        </Group>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  groups: { gap: SPACING.xl, marginTop: SPACING.xs },
  emergency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dangerSoft,
  },
}));
