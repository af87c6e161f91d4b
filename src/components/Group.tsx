import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { Separator } from './Separator';
import { Text } from './Text';

interface GroupProps {
  /** One element for each row. */
  children: ReactNode;
  title?: string;
  /** At the end of the title's line, such as `OfflineLabel`. */
  accessory?: ReactNode;
  footnote?: string;
}

/** Rows on one rounded surface, with separators between them. */
export function Group({ children, title, accessory, footnote }: GroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text variant="caption" weight="600" color="textSecondary" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator insetDp={SPACING.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  rows: { backgroundColor: colors.surface, borderRadius: RADIUS.button, overflow: 'hidden' },
  footnote: { paddingHorizontal: SPACING.lg },
}));
