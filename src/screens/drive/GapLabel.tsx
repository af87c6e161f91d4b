import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';

export function GapLabel({ timeGapS, isLarge }: { timeGapS: number; isLarge: boolean }): ReactElement {
  const { seconds, gap } = useMessages(driveMessages);
  return (
    <Text
      variant={isLarge ? 'title2' : 'title3'}
      weight="600"
      color="onDanger"
      isTabular
      maxFontSizeMultiplier={1}
    >
      {timeGapS.toFixed(1)} {seconds}
      <Text variant="callout" weight="600" color="onDanger" maxFontSizeMultiplier={1}>
        {` ${gap}`}
      </Text>
    </Text>
  );
}
