import { setImmediate } from 'node:timers';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import type { Unsubscribe } from '../../devices/Subscription';

const BOOTED_BEFORE_MS = 2 * 60 * 60 * 1000;
/** Promises settle between steps of this length. */
const STEP_MS = 50;

/** The phone's time since boot, on Jest's fake timers, which the adapters' `setTimeout` calls use too. */
export class JestClock extends VirtualClock {
  constructor() {
    super();
    jest.useFakeTimers({ now: this.startEpochMs, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  }

  override getTimestampMs(): number {
    return BOOTED_BEFORE_MS + performance.now();
  }

  override setTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  }

  override async advanceBy(durationMs: number): Promise<void> {
    await flushPromises();
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
      jest.advanceTimersByTime(Math.min(STEP_MS, remainingMs));
      await flushPromises();
    }
  }
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
