import { clamp, type Insets, type Size } from '../../components/trip/geometry';
import { SIZE, SPACING } from '../../theme/metrics';

const VIDEO_ASPECT_RATIO = 9 / 16;
/** The header, readouts, scrubber without its plot, buttons, and the gaps between them. */
const FIXED_HEIGHT_DP = 274;
const MIN_MAP_HEIGHT_DP = 150;
const MAX_MAP_HEIGHT_DP = 280;
const LANDSCAPE_PANEL_WIDTH_DP = 350;
const MIN_LARGE_HEIGHT_DP = 760;

export interface PlayerLayout {
  isLandscape: boolean;
  /** In portrait; in landscape, the video takes all the space beside the panel. */
  videoHeightDp: number;
  /** Of the readouts, scrubber and map, inside the screen margins. */
  contentWidthDp: number;
  plotHeightDp: number;
  mapHeightDp: number;
}

/** Fits the player into one screen where it can; on a small phone the map scrolls into view. */
export function getPlayerLayout({ width, height }: Size, insets: Insets): PlayerLayout {
  const isLandscape = width > height;
  const panelWidthDp = isLandscape ? LANDSCAPE_PANEL_WIDTH_DP : Math.min(width, SIZE.maxContentWidth);
  const videoHeightDp = Math.round(panelWidthDp * VIDEO_ASPECT_RATIO);
  const plotHeightDp = height >= MIN_LARGE_HEIGHT_DP ? 56 : 32;
  const freeHeightDp =
    height -
    insets.top -
    Math.max(insets.bottom, SPACING.lg) -
    FIXED_HEIGHT_DP -
    videoHeightDp -
    plotHeightDp;
  return {
    isLandscape,
    videoHeightDp,
    contentWidthDp: panelWidthDp - 2 * SPACING.screenMargin,
    plotHeightDp,
    mapHeightDp: clamp(freeHeightDp, MIN_MAP_HEIGHT_DP, MAX_MAP_HEIGHT_DP),
  };
}
