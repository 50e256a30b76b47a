export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their transactions; see database/database.ts. */
export interface SqlDriver {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows. Different statements can run concurrently. */
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteProvider {
  /** Creates the database if it does not exist. Rejects with `DatabaseInUseError` if another window has it open. */
  openDatabase(fileName: string): Promise<SqlDriver>;
  /** The database must be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}

export class DatabaseInUseError extends Error {
  constructor(fileName: string) {
    super(`Database ${fileName} is open in another window`);
  }
}
