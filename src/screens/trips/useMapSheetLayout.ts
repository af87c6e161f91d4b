import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Insets, Size } from '../../components/trip/geometry';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

/** The sheet's rounded edge lies over the map by this much. */
export const SHEET_OVERLAP_DP = RADIUS.large;
/** Of the window's height. The map and the sheet share the room that the status bar and a header take. */
const MAP_FRACTION = 0.32;
const LANDSCAPE_SHEET_FRACTION = 0.56;

export interface MapSheetLayout {
  isLandscape: boolean;
  mapSize: Size;
  /** The edges of the map under the system bars, the buttons and the sheet. */
  mapInsets: Insets;
  /** Of the sheet, inside the screen margins. */
  contentWidthDp: number;
}

/** A map above a sheet, or beside it when the phone is still in a landscape mount. */
export function useMapSheetLayout(headerHeightDp: number): MapSheetLayout {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(() => {
    const getContentWidth = (sheetWidthDp: number): number =>
      Math.min(sheetWidthDp, SIZE.maxContentWidth) - 2 * SPACING.screenMargin;
    if (width > height) {
      const sheetWidthDp = Math.round(width * LANDSCAPE_SHEET_FRACTION);
      return {
        isLandscape: true,
        mapSize: { width: width - sheetWidthDp + SHEET_OVERLAP_DP, height },
        mapInsets: { top: top + headerHeightDp, right: SHEET_OVERLAP_DP, bottom, left },
        contentWidthDp: getContentWidth(sheetWidthDp - right),
      };
    }

    return {
      isLandscape: false,
      mapSize: {
        width,
        height: Math.round(height * MAP_FRACTION + (top + headerHeightDp) / 2) + SHEET_OVERLAP_DP,
      },
      mapInsets: { top: top + headerHeightDp, right, bottom: SHEET_OVERLAP_DP, left },
      contentWidthDp: getContentWidth(width),
    };
  }, [bottom, headerHeightDp, height, left, right, top, width]);
}
