type SqlParameters = (string | number | null)[];

/** A connection to the app's SQLite database. */
export interface Database {
  executeScript: (sql: string) => Promise<void>;
  executeStatement: (sql: string, parameters: SqlParameters) => Promise<void>;
  selectRows: <Row>(sql: string, parameters: SqlParameters) => Promise<Row[]>;
}
