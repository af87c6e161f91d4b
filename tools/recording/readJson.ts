import * as v from 'valibot';
import { InputError } from './InputError';
import { readInputFile } from './readInputFile';

export function readJson<Schema extends v.GenericSchema>(
  filePath: string,
  schema: Schema,
): v.InferOutput<Schema> {
  const text = new TextDecoder().decode(readInputFile(filePath));
  const result = v.safeParse(schema, parseObject(filePath, text));
  if (result.success) return result.output;
  const [issue] = result.issues;
  const cause = issue.expected === 'never' ? 'is not a known field' : `is invalid (${issue.message})`;
  throw new InputError(filePath, `${v.getDotPath(issue)} ${cause}`);
}

function parseObject(filePath: string, text: string): object {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new InputError(filePath, `is not valid JSON (${(error as Error).message})`);
  }
  if (typeof value === 'object' && value !== null && !Array.isArray(value)) return value;
  throw new InputError(filePath, 'must hold one JSON object');
}
