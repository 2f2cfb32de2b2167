export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns each result row as an array of column values. */
  query(statement: string, parameters?: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the file, and creates it if it does not exist. */
  open(): Promise<SqliteConnection>;
  /** Moves the closed file aside unchanged, so that the next `open` creates an empty one. */
  keepAsDamagedCopy(): Promise<void>;
  hasDamagedCopy(): Promise<boolean>;
  removeDamagedCopies(): Promise<void>;
}
