import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/database/database';

export async function openSqliteDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('relaywatch.db');
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
}
