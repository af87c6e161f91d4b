import type { ObservableValue, Unsubscribe } from '../../src/devices/Subscription';
import { FakeStream } from './FakeStream';

export class FakeObservableValue<Value> implements ObservableValue<Value> {
  readonly changes = new FakeStream<Value>();

  constructor(private value: Value) {}

  get(): Value {
    return this.value;
  }

  set(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    this.changes.emit(value);
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}
