import type { Unsubscribe } from '../../src/devices/Subscription';

/** Stands in for a sensor: delivers each emitted value to the current subscribers. */
export class FakeStream<Value> {
  private listeners: ((value: Value) => void)[] = [];
  /** Counts every subscription ever made, which shows whether a watchdog restarted the sensor. */
  totalSubscriptionCount = 0;

  get listenerCount(): number {
    return this.listeners.length;
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners = [...this.listeners, listener];
    this.totalSubscriptionCount += 1;
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  }

  emit(value: Value): void {
    for (const listener of this.listeners) listener(value);
  }
}
