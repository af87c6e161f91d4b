/** The input is float32 [1, height, width, 3], RGB from 0 to 1. */
export const MODEL_INPUT_WIDTH_PX = 320;
export const MODEL_INPUT_HEIGHT_PX = 192;
export const CHANNEL_COUNT = 3;
export const MODEL_INPUT_LENGTH = MODEL_INPUT_WIDTH_PX * MODEL_INPUT_HEIGHT_PX * CHANNEL_COUNT;

/** The classes of the `scores` output, in order. */
export const MODEL_CLASSES = [
  'person',
  'bicycle',
  'car',
  'motorcycle',
  'bus',
  'truck',
  'trafficLight',
  'stopSign',
] as const;
