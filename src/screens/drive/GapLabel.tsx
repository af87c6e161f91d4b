import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';

const TEXT_PROPS = { weight: '600', color: 'onDanger', maxFontSizeMultiplier: 1 } as const;

export function GapLabel({ timeGapS, isLarge }: { timeGapS: number; isLarge: boolean }): ReactElement {
  const { gapPrefix, gapSuffix } = useMessages(driveMessages);
  return (
    <Text variant={isLarge ? 'title2' : 'title3'} isTabular {...TEXT_PROPS}>
      <Text variant="callout" {...TEXT_PROPS}>
        {gapPrefix}
      </Text>
      {timeGapS.toFixed(1)}
      <Text variant="callout" {...TEXT_PROPS}>
        {gapSuffix}
      </Text>
    </Text>
  );
}
