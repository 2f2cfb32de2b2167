import type { DatabaseFile } from '@/services/databaseFile';

export interface FaultyDatabaseFile extends DatabaseFile {
  /** Makes one statement fail: the one at `statementIndex`, counted from this call. */
  failStatementAt(statementIndex: number): void;
  /** Cancels a fault that has not fired, and returns whether it fired. */
  clearFault(): boolean;
}

export function injectDatabaseFaults(
  databaseFile: DatabaseFile,
  message = 'disk I/O error',
): FaultyDatabaseFile {
  let remainingCount = Infinity;

  function countStatement(): void {
    remainingCount -= 1;
    if (remainingCount === -1) throw new Error(message);
  }

  return {
    ...databaseFile,
    async open() {
      const connection = await databaseFile.open();
      return {
        close: connection.close,
        async execute(script) {
          countStatement();
          return connection.execute(script);
        },
        async query(statement, parameters) {
          countStatement();
          return connection.query(statement, parameters);
        },
      };
    },
    failStatementAt(statementIndex) {
      remainingCount = statementIndex;
    },
    clearFault() {
      const hasFired = remainingCount < 0;
      remainingCount = Infinity;
      return hasFired;
    },
  };
}

/** Makes the statement at `statementIndex` fail, and returns `clearFault`. */
export function injectStatementFault(databaseFile: FaultyDatabaseFile, statementIndex: number) {
  databaseFile.failStatementAt(statementIndex);
  return databaseFile.clearFault;
}
