import type { Clock } from '../../src/devices/Clock';
import type { Unsubscribe } from '../../src/devices/Subscription';

const DEFAULT_START_EPOCH_MS = Date.UTC(2027, 0, 10, 5, 0);

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that starts at 0 and moves only when it is advanced. */
export class VirtualClock implements Clock {
  private timestampMs = 0;
  /** Sorted by `dueMs`; timers with equal times keep the order in which they were set. */
  private timers: Timer[] = [];

  /** `startEpochMs` is the wall-clock time at timestamp 0; change it to imitate a clock correction. */
  constructor(public startEpochMs = DEFAULT_START_EPOCH_MS) {}

  get timerCount(): number {
    return this.timers.length;
  }

  getTimestampMs(): number {
    return this.timestampMs;
  }

  getEpochMs(): number {
    return this.startEpochMs + this.timestampMs;
  }

  setTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueMs: this.timestampMs + Math.max(0, delayMs), callback };
    const index = this.timers.findIndex((other) => other.dueMs > timer.dueMs);
    this.timers.splice(index === -1 ? this.timers.length : index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Fires the timers that are due, letting the promises that each one starts settle before the next. */
  async advanceTo(timestampMs: number): Promise<void> {
    await flushPromises();
    for (let timer = this.timers[0]; timer && timer.dueMs <= timestampMs; timer = this.timers[0]) {
      this.timers.shift();
      this.timestampMs = Math.max(this.timestampMs, timer.dueMs);
      timer.callback();
      await flushPromises();
    }
    this.timestampMs = Math.max(this.timestampMs, timestampMs);
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.timestampMs + durationMs);
  }
}

/** An immediate runs only after the microtask queue has drained. */
function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
