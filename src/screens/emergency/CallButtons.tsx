import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExternalUrl } from '../../components/useExternalUrl';
import { createTelUrl } from '../../content/phoneNumber/createTelUrl';
import { EMERGENCY_NUMBERS } from '../../content/phoneNumber/emergencyNumbers';
import { emergencyMessages } from '../../i18n/messages/emergencyMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

/** The three buttons, and the heading above them, must fit a small screen at any text size. */
export const MAX_CALLS_FONT_SCALE = 1.3;

export function CallButtons({ isCompact }: { isCompact: boolean }): ReactElement {
  const { storage } = useServices();
  const styles = useStyles();
  const messages = useMessages(emergencyMessages);
  const insurerPhone = useStore(storage.settings, (settings) => settings.insurerPhone);
  const { openUrl, hasFailed } = useExternalUrl();
  const [dialledNumber, setDialledNumber] = useState('');

  function openDialler(number: string): void {
    setDialledNumber(number);
    openUrl(createTelUrl(number));
  }

  const shared = { isCompact, onPress: openDialler };
  return (
    <View style={styles.buttons}>
      {hasFailed && <InlineError message={messages.getDiallerError(dialledNumber)} />}
      <View style={styles.services}>
        <ServiceButton icon={Siren} label={messages.police} number={EMERGENCY_NUMBERS.police} {...shared} />
        <ServiceButton
          icon={Ambulance}
          label={messages.ambulance}
          number={EMERGENCY_NUMBERS.fireAndAmbulance}
          {...shared}
        />
      </View>
      {insurerPhone && (
        <Touchable
          aria-label={`${messages.insurer} ${insurerPhone}`}
          onPress={() => openDialler(insurerPhone)}
          style={styles.insurer}
        >
          <Icon icon={Shield} />
          <View style={styles.insurerLabels}>
            <Text variant={isCompact ? 'headline' : 'title3'} maxFontSizeMultiplier={MAX_CALLS_FONT_SCALE}>
              {messages.insurer}
            </Text>
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_CALLS_FONT_SCALE}>
              {insurerPhone}
            </Text>
          </View>
          <Icon icon={Phone} size={22} isFilled strokeWidth={0} />
        </Touchable>
      )}
    </View>
  );
}

interface ServiceButtonProps {
  icon: LucideIcon;
  label: string;
  number: string;
  isCompact: boolean;
  onPress(number: string): void;
}

function ServiceButton({ icon, label, number, isCompact, onPress }: ServiceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label} ${number}`}
      onPress={() => onPress(number)}
      style={[styles.service, isCompact && styles.compactService]}
    >
      <View style={[styles.icons, !isCompact && styles.spaciousIcons]}>
        <Icon icon={icon} color="onDanger" size={28} />
        <Icon icon={Phone} color="onDanger" size={22} isFilled strokeWidth={0} />
      </View>
      <Text variant="title3" color="onDanger" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
      <Text variant="display" color="onDanger">
        {number}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  buttons: { gap: SPACING.buttonGap },
  services: { flexDirection: 'row', gap: SPACING.buttonGap },
  service: {
    flex: 1,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.large,
    backgroundColor: colors.dangerFill,
  },
  compactService: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  spaciousIcons: { marginBottom: SPACING.md },
  insurer: {
    minHeight: SIZE.driveTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.driveControl,
    backgroundColor: colors.surface,
  },
  insurerLabels: { flex: 1 },
}));
