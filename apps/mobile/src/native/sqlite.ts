export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** SQLite with FTS5. */
export interface Sqlite {
  /** `directory` is an absolute path that exists. */
  openDatabase(directory: string, fileName: string): Promise<SqliteConnection>;
}
