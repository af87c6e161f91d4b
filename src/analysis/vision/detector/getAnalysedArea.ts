import type { Box, CropWindow } from '../../../devices/Detection';
import { getVisibleSize } from './getVisibleSize';

export function getAnalysedArea(crop: CropWindow): Box {
  'worklet';
  const { widthPx, heightPx } = getVisibleSize(crop);
  return {
    left: crop.leftPx / crop.scaledWidthPx,
    top: crop.topPx / crop.scaledHeightPx,
    right: (crop.leftPx + widthPx) / crop.scaledWidthPx,
    bottom: (crop.topPx + heightPx) / crop.scaledHeightPx,
  };
}
