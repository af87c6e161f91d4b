import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { historyMessages } from '../../../i18n/messages/historyMessages';
import { useMessages } from '../../../i18n/useMessages';
import { useTheme } from '../../../theme/useTheme';
import { createLinePath } from '../geometry';
import { layoutTrend } from './layoutTrend';

const SIZE = { width: 132, height: 52 };

/** `scores` are oldest first. The dotted line marks `meanScore`. */
export function ScoreTrend({ scores, meanScore }: { scores: number[]; meanScore: number }): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(historyMessages);
  const { points, meanY } = layoutTrend(scores, meanScore, SIZE);
  return (
    <View accessible role="img" aria-label={messages.getTrendLabel(scores)}>
      <Svg {...SIZE}>
        <Path d={`M0 ${meanY}H${SIZE.width}`} stroke={colors.outline} strokeDasharray="2 3" />
        <Path
          d={createLinePath(points)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.25}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => {
          const isLatest = index === points.length - 1;
          return (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={isLatest ? 5 : 2.75}
              fill={isLatest ? colors.accent : colors.background}
              stroke={colors.accent}
              strokeWidth={1.75}
            />
          );
        })}
      </Svg>
    </View>
  );
}
