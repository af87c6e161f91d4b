import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { useGoBack } from '../navigation/ScreenContext';
import type { ColorToken } from '../theme/colors';
import { SIZE, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header does not scroll, so it must leave room for the content and the keyboard. */
const MAX_TITLE_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Usually one `IconButton`. */
  trailing?: ReactNode;
  /** Pass `fill` on a `surface` screen, where the default disc would not show. */
  buttonBackground?: ColorToken;
}

/** The back button and title of a screen above the tabs. It is transparent, so it can lie over a map. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
  buttonBackground,
}: ScreenHeaderProps): ReactElement {
  const messages = useMessages(commonMessages);
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={messages.back} onPress={goBack} background={buttonBackground} />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            variant="headline"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.controlMargin,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
  trailing: { minWidth: SIZE.touchTarget, flexDirection: 'row', gap: SPACING.sm },
});
