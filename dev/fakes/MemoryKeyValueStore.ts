import type { KeyValueStore } from '../../src/devices/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  /** While it is not null, every `set` and `delete` throws it. */
  writeError: Error | null = null;
  /** Runs before each `set` and `delete`. Throw to fail that write; call `clone` to imitate a kill there. */
  beforeWrite: ((key: string) => void) | null = null;
  readCount = 0;
  private readonly values: Map<string, string>;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.values = new Map(entries);
  }

  get(key: string): string | null {
    this.readCount += 1;
    return this.values.get(key) ?? null;
  }

  set(key: string, value: string): void {
    this.injectFaults(key);
    this.values.set(key, value);
  }

  delete(key: string): void {
    this.injectFaults(key);
    this.values.delete(key);
  }

  getKeys(): string[] {
    this.readCount += this.values.size;
    return Array.from(this.values.keys());
  }

  /** What a new process would find: the same contents, without the faults. */
  clone(): MemoryKeyValueStore {
    return new MemoryKeyValueStore(this.values);
  }

  private injectFaults(key: string): void {
    this.beforeWrite?.(key);
    if (this.writeError) throw this.writeError;
  }
}
