import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimeWithSeconds } from '../../../i18n/dateFormatters';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/metrics';
import { Text } from '../../Text';
import { formatCoordinates } from './formatCoordinates';
import type { CoordinateRow } from './MapContent';

export function CoordinateList({ rows }: { rows: CoordinateRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {rows.map(({ id, label, epochMs, position }) => (
        <View key={id} accessible style={styles.row}>
          <Text variant="caption" weight="600">
            <Text variant="caption" color="textSecondary" isTabular>
              {`${formatTimeWithSeconds(epochMs)}  `}
            </Text>
            {label}
          </Text>
          <Text variant="caption" isTabular selectable>
            {formatCoordinates(position)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
}));
