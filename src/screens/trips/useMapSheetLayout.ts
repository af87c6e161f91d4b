import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Insets, Size } from '../../components/trip/geometry';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

/** The sheet's rounded edge lies over the map by this much. */
export const SHEET_OVERLAP_DP = RADIUS.large;
/** Of the window's height. The map and the sheet share the room that the status bar and a header take. */
const MAP_FRACTION = { tall: 0.32, short: 0.28 };
/** A shorter window needs a smaller map for the sheet to show the whole score. */
const MIN_TALL_HEIGHT_DP = 720;
const LANDSCAPE_SHEET_FRACTION = 0.56;

interface MapOverlays {
  headerHeightDp?: number;
  /** It lies over the map only in landscape. */
  footerHeightDp?: number;
}

export interface MapSheetLayout {
  isLandscape: boolean;
  mapSize: Size;
  /** The edges of the map under the system bars, the buttons and the sheet. */
  mapInsets: Insets;
  /** Of the sheet, inside the screen margins. */
  contentWidthDp: number;
}

/** A map above a sheet, or beside it when the phone is still in a landscape mount. */
export function useMapSheetLayout({ headerHeightDp = 0, footerHeightDp = 0 }: MapOverlays): MapSheetLayout {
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
        mapInsets: {
          top: top + headerHeightDp,
          right: SHEET_OVERLAP_DP,
          bottom: bottom + footerHeightDp,
          left,
        },
        contentWidthDp: getContentWidth(sheetWidthDp - right),
      };
    }

    const mapFraction = MAP_FRACTION[height >= MIN_TALL_HEIGHT_DP ? 'tall' : 'short'];
    return {
      isLandscape: false,
      mapSize: {
        width,
        height: Math.round(height * mapFraction + (top + headerHeightDp) / 2) + SHEET_OVERLAP_DP,
      },
      mapInsets: { top: top + headerHeightDp, right, bottom: SHEET_OVERLAP_DP, left },
      contentWidthDp: getContentWidth(width),
    };
  }, [bottom, footerHeightDp, headerHeightDp, height, left, right, top, width]);
}
