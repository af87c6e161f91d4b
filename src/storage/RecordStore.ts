import * as v from 'valibot';
import type { KeyValueStore } from '../devices/KeyValueStore';
import type { ProblemLog } from './ProblemLog';

/** JSON records on a `KeyValueStore`. A record that fails validation is reported, kept and read as null. */
export class RecordStore {
  constructor(
    readonly keyValues: KeyValueStore,
    readonly problems: ProblemLog,
  ) {}

  has(key: string): boolean {
    return this.keyValues.get(key) !== null;
  }

  read<Value>(key: string, schema: v.GenericSchema<unknown, Value>): Value | null {
    const text = this.keyValues.get(key);
    return text === null ? null : this.parse(key, schema, text);
  }

  /** `text` is the value of `key`, or one line of it. */
  parse<Value>(key: string, schema: v.GenericSchema<unknown, Value>, text: string): Value | null {
    try {
      return v.parse(schema, JSON.parse(text));
    } catch (error) {
      this.problems.reportDamage(key, v.isValiError(error) ? v.summarize(error.issues) : String(error));
      return null;
    }
  }

  /** The ids in all keys that start with `keyPrefix`. Scans every key, so keep it off the launch path. */
  scanIds(keyPrefix: string): string[] {
    return this.keyValues
      .getKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }
}

/** Throws when `value` could not be read back, so that no invalid record is ever stored. */
export function serializeRecord<Value>(schema: v.GenericSchema<unknown, Value>, value: Value): string {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new Error(`The record is invalid: ${v.summarize(result.issues)}`);
  return JSON.stringify(result.output);
}
