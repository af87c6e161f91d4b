import { clamp } from '../../analysis/statistics';
import { BUTTON_BAR_HEIGHT_DP } from '../../components/trip/ButtonBar';
import type { Insets, Size } from '../../components/trip/geometry';
import { SIZE, SPACING } from '../../theme/metrics';

const VIDEO_HEIGHT_PER_WIDTH = 9 / 16;
/** The header, the readouts, the scrubber without its plot, and the gaps between them. */
const CONTROLS_HEIGHT_DP = 206;
const MIN_MAP_HEIGHT_DP = 104;
const MAX_MAP_HEIGHT_DP = 280;
const LANDSCAPE_PANEL_WIDTH_DP = 344;
const MIN_TALL_HEIGHT_DP = 760;

interface PlayerLayout {
  isLandscape: boolean;
  /** The video keeps the screen margins, which leaves a short screen room for the map. */
  isVideoInset: boolean;
  /** In portrait; in landscape, the video takes the space beside the panel. */
  videoHeightDp: number;
  /** Of the readouts, scrubber and map, inside the screen margins. */
  contentWidthDp: number;
  plotHeightDp: number;
  mapHeightDp: number;
}

/** Fits the video, the trace and the map into one screen, since they play together. */
export function getPlayerLayout({ width, height }: Size, insets: Insets): PlayerLayout {
  const isLandscape = width > height;
  const isVideoInset = height < MIN_TALL_HEIGHT_DP;
  const panelWidthDp = isLandscape ? LANDSCAPE_PANEL_WIDTH_DP : Math.min(width, SIZE.maxContentWidth);
  const contentWidthDp = panelWidthDp - 2 * SPACING.screenMargin;
  const videoHeightDp = Math.round((isVideoInset ? contentWidthDp : panelWidthDp) * VIDEO_HEIGHT_PER_WIDTH);
  const plotHeightDp = isVideoInset ? 28 : 56;
  const safeHeightDp = height - insets.top - Math.max(insets.bottom, SPACING.lg);
  const usedHeightDp =
    CONTROLS_HEIGHT_DP + plotHeightDp + (isLandscape ? 0 : videoHeightDp + BUTTON_BAR_HEIGHT_DP);
  const mapHeightDp = clamp(safeHeightDp - usedHeightDp, MIN_MAP_HEIGHT_DP, MAX_MAP_HEIGHT_DP);
  return { isLandscape, isVideoInset, videoHeightDp, contentWidthDp, plotHeightDp, mapHeightDp };
}
