import type { Database } from './database';

/** Append only. `PRAGMA user_version` counts the migrations that have been applied. */
const MIGRATIONS = [
  'CREATE TABLE local_settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  'CREATE TABLE cache_entries (key TEXT PRIMARY KEY, version INTEGER NOT NULL, value TEXT NOT NULL)',
  'CREATE TABLE announcements (id TEXT PRIMARY KEY)',
];

async function applyMigrations(database: Database): Promise<Database> {
  // Deleted rows are overwritten, so an erased cache cannot be recovered from the file.
  await database.executeScript('PRAGMA secure_delete = ON');
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length > 0) {
    const versionUpdate = `PRAGMA user_version = ${MIGRATIONS.length}`;
    await database.executeScript(
      ['BEGIN', ...pendingMigrations, versionUpdate, 'COMMIT'].join(';'),
    );
  }
  return database;
}

/** Returns a database that is opened and migrated on first use. */
export function createMigratedDatabase(openDatabase: () => Promise<Database>): Database {
  let connection: Promise<Database> | undefined;

  function getConnection(): Promise<Database> {
    connection ??= openDatabase()
      .then(applyMigrations)
      .catch((error: unknown) => {
        // iOS can launch the app before the first unlock, while the file is still unreadable.
        connection = undefined;
        throw error;
      });
    return connection;
  }

  return {
    executeScript: async (sql) => (await getConnection()).executeScript(sql),
    executeStatement: async (sql, parameters) =>
      (await getConnection()).executeStatement(sql, parameters),
    selectRows: async (sql, parameters) => (await getConnection()).selectRows(sql, parameters),
  };
}
