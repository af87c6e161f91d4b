/** The network halves its input five times. */
const SIZE_STEP_PX = 32;
/** Far beyond what a phone can run, and within the memory of the runtime that verifies the result. */
const MAX_SIZE_PX = 1920;

export interface InputSize {
  widthPx: number;
  heightPx: number;
}

export function parseSizePx(optionName: string, text: string): number {
  const sizePx = Number(text);
  if (!(sizePx >= SIZE_STEP_PX && sizePx <= MAX_SIZE_PX && sizePx % SIZE_STEP_PX === 0)) {
    throw new Error(
      `--${optionName} must be a multiple of ${SIZE_STEP_PX} from ${SIZE_STEP_PX} to ${MAX_SIZE_PX}, got "${text}".`,
    );
  }
  return sizePx;
}
