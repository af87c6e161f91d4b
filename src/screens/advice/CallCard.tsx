import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExternalUrl } from '../../components/useExternalUrl';
import { type ArticleCall, CONTACT_NUMBERS } from '../../content/advice/AdviceArticle';
import { createTelUrl } from '../../content/phoneNumber/createTelUrl';
import { EMERGENCY_NUMBERS } from '../../content/phoneNumber/emergencyNumbers';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

export function CallCard({ call: { contact, reason } }: { call: ArticleCall }): ReactElement {
  const styles = useStyles();
  const messages = useMessages(adviceMessages);
  const language = useLanguage();
  const { storage } = useServices();
  const insurerPhone = useStore(storage.settings, (settings) => settings.insurerPhone);
  const { openUrl, hasFailed } = useExternalUrl();
  const number = contact === 'insurer' ? insurerPhone : CONTACT_NUMBERS[contact];
  const isEmergency = contact in EMERGENCY_NUMBERS;

  const texts = (
    <View style={styles.texts}>
      <Text variant="callout" weight="600">
        {messages.contacts[contact]}
      </Text>
      {number === null ? (
        <Text variant="callout">{messages.insurerMissing}</Text>
      ) : (
        <Text variant="title2">{number}</Text>
      )}
      <Text variant="callout" color="textSecondary">
        {reason[language]}
      </Text>
    </View>
  );
  if (number === null) {
    return (
      <View accessible style={styles.card}>
        {texts}
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={messages.getCallLabel(messages.contacts[contact], number, reason[language])}
        onPress={() => openUrl(createTelUrl(number))}
        style={styles.card}
      >
        {texts}
        <View style={[styles.disc, isEmergency && styles.emergencyDisc]}>
          <Icon icon={Phone} color={isEmergency ? 'onDanger' : 'onAccent'} size={22} />
        </View>
      </Touchable>
      {hasFailed && <InlineError message={messages.getDiallerError(number)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  disc: {
    width: SIZE.settingsRow,
    height: SIZE.settingsRow,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  emergencyDisc: { backgroundColor: colors.dangerFill },
}));
