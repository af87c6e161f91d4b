import type { ComponentProps, ReactElement } from 'react';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** The controls keep their size and position whatever the system's text size, so their labels grow little. */
export const CONTROL_FONT_SCALE = 1.15;

/** The large dark button that Emergency, Stop drive and Record share. */
export function DriveControl({ style, ...props }: ComponentProps<typeof Touchable>): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.control, style]} pressedStyle={styles.pressed} {...props} />;
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.driveControl,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
}));
