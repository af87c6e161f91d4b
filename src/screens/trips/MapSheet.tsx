import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE } from '../../theme/metrics';
import { type MapSheetLayout, SHEET_OVERLAP_DP } from './useMapSheetLayout';

interface MapSheetProps {
  layout: MapSheetLayout;
  map: ReactNode;
  /** Lies over the top of the map. */
  header?: ReactNode;
  /** Under the sheet's content; over the map in landscape, where the sheet needs its whole height. */
  footer?: ReactNode;
  /** The sheet's content, which scrolls by itself. */
  children: ReactNode;
}

/** The map stays in view while the sheet scrolls, so that a selected row always shows its pin. */
export function MapSheet({ layout, map, header, footer, children }: MapSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, mapSize, mapInsets } = layout;
  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <View style={[styles.map, mapSize]}>
        {map}
        <View style={[styles.header, { top: insets.top, left: mapInsets.left, right: mapInsets.right }]}>
          {header}
        </View>
        {isLandscape && footer && (
          <View style={[styles.footer, styles.mapFooter, { paddingLeft: mapInsets.left }]}>{footer}</View>
        )}
      </View>
      <View
        style={[
          styles.sheet,
          isLandscape
            ? [styles.sideSheet, { paddingTop: insets.top, paddingRight: insets.right }]
            : styles.bottomSheet,
        ]}
      >
        <View style={styles.column}>
          {children}
          {!isLandscape && footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  landscapeScreen: { flexDirection: 'row' },
  map: { overflow: 'hidden' },
  header: { position: 'absolute', pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.surface },
  mapFooter: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingRight: SHEET_OVERLAP_DP },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    // In the dark scheme, the sheet and the map are almost the same colour.
    borderWidth: 1,
    borderColor: colors.separator,
    borderTopLeftRadius: RADIUS.large,
    backgroundColor: colors.surface,
  },
  bottomSheet: {
    marginTop: -SHEET_OVERLAP_DP,
    marginHorizontal: -1,
    borderBottomWidth: 0,
    borderTopRightRadius: RADIUS.large,
  },
  sideSheet: {
    marginLeft: -SHEET_OVERLAP_DP,
    marginVertical: -1,
    borderRightWidth: 0,
  },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
}));
