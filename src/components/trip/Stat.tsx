import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

/** What a `Stat` shows for a value that is not known. */
export const UNKNOWN_VALUE = '--';
const NUMBER_PATTERN = /([\d.,:-]+)/;

interface StatProps {
  /** With its units, such as `1 h 5 min`. They are set smaller than the numbers. */
  value: string;
  label: string;
  variant?: 'title1' | 'title2';
}

export function Stat({ value, label, variant = 'title1' }: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <Text variant={variant} weight="600" isTabular={!value.startsWith(UNKNOWN_VALUE)}>
        {value.split(NUMBER_PATTERN).map((part, index) =>
          NUMBER_PATTERN.test(part) || part === '' ? (
            part
          ) : (
            <Text key={index} variant="callout" color="textSecondary" style={{ letterSpacing: 0 }}>
              {part}
            </Text>
          ),
        )}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
