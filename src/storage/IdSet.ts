import { RECORD_ID_PATTERN } from './recordSchemas';
import type { RecordStore } from './RecordStore';

/** Record ids under one key, one a line, so that a damaged line affects no other. An empty set has no key. */
export class IdSet {
  /** `findIds` derives the ids from the records, and replaces the lines that are damaged. */
  constructor(
    private readonly records: RecordStore,
    private readonly key: string,
    private readonly findIds: () => string[] = () => [],
  ) {}

  list(): string[] {
    const lines = this.records.keyValues.get(this.key)?.split('\n') ?? [];
    const ids = lines.filter((line) => RECORD_ID_PATTERN.test(line));
    if (ids.length === lines.length) return ids;
    this.records.problems.reportDamage(this.key, `${lines.length - ids.length} lines are not record ids.`);
    return Array.from(new Set([...ids, ...this.findIds()]));
  }

  has(id: string): boolean {
    return this.list().includes(id);
  }

  add(id: string): void {
    if (!RECORD_ID_PATTERN.test(id)) throw new Error(`id "${id}" is not a record id.`);
    const ids = this.list();
    if (!ids.includes(id)) this.records.keyValues.set(this.key, [...ids, id].join('\n'));
  }

  remove(id: string): void {
    const ids = this.list();
    if (!ids.includes(id)) return;
    const remainingIds = ids.filter((other) => other !== id);
    if (remainingIds.length === 0) this.records.keyValues.delete(this.key);
    else this.records.keyValues.set(this.key, remainingIds.join('\n'));
  }
}
