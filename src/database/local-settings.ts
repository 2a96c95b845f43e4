import type { ZodType } from 'zod';

import type { Database } from './database';
import { parseStoredJson } from './stored-json';

/** Resolves to undefined if the setting is absent or invalid. */
export async function readSetting<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  const [row] = await database.selectRows<{ value: string }>(
    'SELECT value FROM local_settings WHERE key = ?',
    [key],
  );
  return row && parseStoredJson(row.value, schema);
}

export function writeSetting(database: Database, key: string, value: unknown): Promise<void> {
  return database.executeStatement('REPLACE INTO local_settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
