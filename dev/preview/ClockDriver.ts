import type { VirtualClock } from '../fakes/VirtualClock';

const TICK_INTERVAL_MS = 20;
/** A suspended tab does not catch up with all the time that it missed. */
const MAX_TICK_DURATION_MS = 1000;
/** Well under the interval between recorded frames, so that a recording never ends before its last is encoded. */
const SKIP_STEP_MS = 200;

/** Moves a virtual clock in real time, and can skip ahead. */
export class ClockDriver {
  isSkipping = false;
  /** The clock must not be advanced by two callers at once. */
  private queue = Promise.resolve();

  /** A skip awaits `waitForDevices` after each step, so that work on other threads keeps up. */
  constructor(
    private readonly clock: VirtualClock,
    private readonly waitForDevices: () => Promise<void>,
  ) {}

  async run(): Promise<never> {
    let previousMs = performance.now();
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      const elapsedMs = Math.min(MAX_TICK_DURATION_MS, performance.now() - previousMs);
      previousMs = performance.now();
      await this.enqueue(() => this.clock.advanceBy(elapsedMs));
    }
  }

  /** Plays `durationMs` as fast as the computer can. */
  skip(durationMs: number): Promise<void> {
    return this.enqueue(async () => {
      this.isSkipping = true;
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SKIP_STEP_MS) {
        await this.clock.advanceBy(Math.min(remainingMs, SKIP_STEP_MS));
        await this.waitForDevices();
      }
    });
  }

  private enqueue(advance: () => Promise<void>): Promise<void> {
    this.queue = this.queue
      .then(advance)
      .catch(reportError)
      .finally(() => (this.isSkipping = false));
    return this.queue;
  }
}
