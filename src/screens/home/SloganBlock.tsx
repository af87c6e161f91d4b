import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Slogan } from '../../content/slogans/getSlogan';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { layoutSlogan } from './layoutSlogan';

export function SloganBlock({ slogan, widthDp }: { slogan: Slogan; widthDp: number }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(homeMessages).slogan;
  const { fontScale } = useWindowDimensions();
  const { lines, ...size } = layoutSlogan(
    slogan.phrases,
    widthDp / Math.min(fontScale, MAX_FONT_SCALE.slogan),
  );
  const issuer = language === 'ja' ? slogan.issuer : slogan.englishIssuer;
  return (
    <View style={styles.block}>
      <Text variant="slogan" role="heading" aria-label={slogan.text} accessibilityLanguage="ja" style={size}>
        {/* The sources print the wave dash as an ASCII tilde. */}
        {lines.join('\n').replaceAll('~', '〜')}
      </Text>
      {language === 'en' && (
        <Text variant="callout" weight="500">
          {slogan.translation}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {issuer ? `${messages.caption} · ${messages.getIssuerLabel(issuer)}` : messages.caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm } });
