import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { TYPOGRAPHY } from '../../theme/typography';

const TEXT_PROPS = { weight: '600', color: 'onDanger', maxFontSizeMultiplier: 1 } as const;

export function GapLabel({ timeGapS, isLarge }: { timeGapS: number; isLarge: boolean }): ReactElement {
  const { gapPrefix, gapSuffix } = useMessages(driveMessages);
  const variant = isLarge ? 'title2' : 'title3';
  // A phone takes the line's height from its first span.
  const affixStyle = { lineHeight: TYPOGRAPHY[variant].lineHeight };
  return (
    <Text variant={variant} isTabular {...TEXT_PROPS}>
      <Text variant="callout" style={affixStyle} {...TEXT_PROPS}>
        {gapPrefix}
      </Text>
      {timeGapS.toFixed(1)}
      <Text variant="callout" style={affixStyle} {...TEXT_PROPS}>
        {gapSuffix}
      </Text>
    </Text>
  );
}
