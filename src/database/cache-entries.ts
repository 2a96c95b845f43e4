import type { ZodType } from 'zod';

import type { Database } from './database';
import { parseStoredJson } from './stored-json';

/** Increment when a cached value changes its meaning. Validation catches a change of shape. */
const CACHE_VERSION = 1;

/** Reads the valid entries whose key starts with `keyPrefix`, least recently written first. */
export async function readCacheEntries<Value>(
  database: Database,
  keyPrefix: string,
  schema: ZodType<Value>,
): Promise<Value[]> {
  const rows = await database.selectRows<{ value: string }>(
    'SELECT value FROM cache_entries WHERE key GLOB ? AND version = ? ORDER BY rowid',
    [`${keyPrefix}*`, CACHE_VERSION],
  );
  return rows
    .map((row) => parseStoredJson(row.value, schema))
    .filter((value) => value !== undefined);
}

export function writeCacheEntry(database: Database, key: string, value: unknown): Promise<void> {
  return database.executeStatement(
    'REPLACE INTO cache_entries (key, version, value) VALUES (?, ?, ?)',
    [key, CACHE_VERSION, JSON.stringify(value)],
  );
}

export function deleteCacheEntriesExcept(database: Database, keptKeys: string[]): Promise<void> {
  const placeholders = keptKeys.map(() => '?').join(', ');
  return database.executeStatement(
    `DELETE FROM cache_entries WHERE key NOT IN (${placeholders})`,
    keptKeys,
  );
}
