import type { KeyValueStore } from '../devices/KeyValueStore';
import { RECORD_ID_PATTERN } from './recordSchemas';

/** Record ids under one key, one a line, so that a damaged line affects no other. An empty set has no key. */
export class IdSet {
  constructor(
    private readonly keyValues: KeyValueStore,
    private readonly key: string,
  ) {}

  list(): string[] {
    const lines = this.keyValues.get(this.key)?.split('\n') ?? [];
    return lines.filter((line) => RECORD_ID_PATTERN.test(line));
  }

  has(id: string): boolean {
    return this.list().includes(id);
  }

  add(id: string): void {
    if (!RECORD_ID_PATTERN.test(id)) throw new Error(`id "${id}" is not a record id.`);
    const ids = this.list();
    if (!ids.includes(id)) this.keyValues.set(this.key, [...ids, id].join('\n'));
  }

  remove(id: string): void {
    const ids = this.list();
    if (!ids.includes(id)) return;
    const remainingIds = ids.filter((other) => other !== id);
    if (remainingIds.length === 0) this.keyValues.delete(this.key);
    else this.keyValues.set(this.key, remainingIds.join('\n'));
  }
}
