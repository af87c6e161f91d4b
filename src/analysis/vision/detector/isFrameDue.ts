/**
 * True for the first frame of each `intervalMs` slot of the clock. Slots, unlike the time since the last
 * frame, keep the mean interval exact when it is no multiple of the camera's frame period.
 * Pass -Infinity as `lastAnalysedTimestampMs` before the first frame.
 */
export function isFrameDue(
  timestampMs: number,
  lastAnalysedTimestampMs: number,
  intervalMs: number,
): boolean {
  'worklet';
  return Math.floor(timestampMs / intervalMs) !== Math.floor(lastAnalysedTimestampMs / intervalMs);
}
