import type { Database } from './database';

const MAX_ANNOUNCEMENT_COUNT = 5000;
/** Stored by the first catch-up of a session, and never evicted. */
export const BASELINE_ID = 'baseline';

/**
 * Records `ids` as announced, and resolves to those that were not recorded before. It is one
 * statement, so of two paths that deliver an alarm at the same time exactly one gets its id.
 */
export async function claimAnnouncements(database: Database, ids: string[]): Promise<string[]> {
  await database.executeStatement(
    'DELETE FROM announcements WHERE id != ? AND rowid <= (SELECT max(rowid) FROM announcements) - ?',
    [BASELINE_ID, MAX_ANNOUNCEMENT_COUNT],
  );
  const rows = await database.selectRows<{ id: string }>(
    'INSERT OR IGNORE INTO announcements (id) SELECT value FROM json_each(?) RETURNING id',
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}

export function clearAnnouncements(database: Database): Promise<void> {
  return database.executeStatement('DELETE FROM announcements', []);
}
