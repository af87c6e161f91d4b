import type { Clock } from '../devices/Clock';

/** With the longest single step, this keeps sensor callbacks and rendering from waiting over 50 ms. */
const TIME_SLICE_MS = 15;

/** Returns a promise to await when the time slice is used up, otherwise null. */
export type Yielder = () => Promise<void> | null;

export function createYielder(clock: Clock): Yielder {
  let sliceStartMs = clock.getTimestampMs();
  return () => {
    if (clock.getTimestampMs() - sliceStartMs < TIME_SLICE_MS) return null;
    return clock.yieldToEventLoop().then(() => {
      sliceStartMs = clock.getTimestampMs();
    });
  };
}
