/** Synchronous and durable: a value that was set survives the death of the process. `set` throws on failure. */
export interface KeyValueStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  delete(key: string): void;
  getKeys(): string[];
}
