import initSqlJs from 'sql.js';

import type { Database } from '@/database/database';
import { createMigratedDatabase } from '@/database/migrations';

/** A real, empty SQLite database in memory. */
export async function openInMemoryDatabase(): Promise<Database> {
  const sqlite = await initSqlJs();
  const connection = new sqlite.Database();
  return {
    executeScript: async (sql) => void connection.exec(sql),
    executeStatement: async (sql, parameters) => void connection.run(sql, parameters),
    selectRows: async <Row>(sql: string, parameters: initSqlJs.SqlValue[]) =>
      connection
        .exec(sql, parameters)
        .flatMap(({ columns, values }) =>
          values.map(
            (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
          ),
        ),
  };
}

export async function createTestDatabase(): Promise<Database> {
  const database = await openInMemoryDatabase();
  return createMigratedDatabase(async () => database);
}
