/** Something that happens to the phone at one moment of a recording. */
export interface Input {
  timestampMs: number;
  deliver(): void | Promise<void>;
}

export function* toInputs<Value extends { timestampMs: number }>(
  values: Iterable<Value>,
  deliver: (value: Value) => void | Promise<void>,
): Generator<Input> {
  for (const value of values) yield { timestampMs: value.timestampMs, deliver: () => deliver(value) };
}

/** Merges sources that are each in time order. At equal times the earlier source comes first. */
export function* mergeInputs(sources: Iterator<Input>[]): Generator<Input> {
  const cursors = sources.map((source) => ({ source, next: source.next() }));
  const getTimestampMs = ({ next }: (typeof cursors)[number]): number =>
    next.done ? Infinity : next.value.timestampMs;
  try {
    for (;;) {
      const earliest = cursors.reduce((a, b) => (getTimestampMs(b) < getTimestampMs(a) ? b : a));
      if (earliest.next.done) return;
      yield earliest.next.value;
      earliest.next = earliest.source.next();
    }
  } finally {
    for (const source of sources) source.return?.();
  }
}
