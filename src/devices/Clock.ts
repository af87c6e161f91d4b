import type { Unsubscribe } from './Subscription';

export interface Clock {
  /** Monotonic time. Every `timestampMs` in the app is on this clock; its origin is arbitrary. */
  getTimestampMs(): number;
  /** Wall-clock time, which can jump in either direction. It only labels records. */
  getEpochMs(): number;
  /** Calls `callback` once. Timers may not fire while the app is in the background. */
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
  /** Lets rendering and sensor callbacks run during long work. Also resolves in the background. */
  yieldToEventLoop(): Promise<void>;
}
