import type { ZodType } from 'zod';

/** Returns undefined if `json` is malformed or does not match `schema`. */
export function parseStoredJson<Value>(json: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
