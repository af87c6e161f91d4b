/** Ends a subscription or cancels a timer. Safe to call more than once. */
export type Unsubscribe = () => void;

/** A device value that can be read at any time and reports its changes. */
export interface ObservableValue<Value> {
  get(): Value;
  /** `listener` is called on each change, not with the current value. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}
