import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Slogan } from '../../content/slogans/getSlogan';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SIZE, SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { layoutSlogan } from './layoutSlogan';

export function SloganBlock({ slogan }: { slogan: Slogan }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(homeMessages).slogan;
  const { width, fontScale } = useWindowDimensions();
  const textWidthDp = Math.min(width, SIZE.maxContentWidth) - 2 * SPACING.screenMargin;
  const { lines, ...size } = layoutSlogan(
    slogan.phrases,
    textWidthDp / Math.min(fontScale, MAX_FONT_SCALE.slogan),
  );
  const issuer = language === 'ja' ? slogan.issuer : slogan.englishIssuer;
  return (
    <View style={styles.block}>
      <Text variant="slogan" role="heading" aria-label={slogan.text} accessibilityLanguage="ja" style={size}>
        {lines.join('\n')}
      </Text>
      {language === 'en' && <Text>{slogan.translation}</Text>}
      <Text variant="caption" color="textSecondary">
        {issuer ? `${messages.caption} · ${messages.issuedBy(issuer)}` : messages.caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm } });
