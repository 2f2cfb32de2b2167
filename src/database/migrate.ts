import type { SqliteConnection } from '@/services/databaseFile';

import { NewerDatabaseError } from './errors';
import { runInTransaction } from './runInTransaction';

/**
 * Applies the `scripts` that the database lacks, all in one transaction. `user_version` is the
 * number of scripts applied. Returns the version that the database had before.
 */
export async function migrate(
  connection: SqliteConnection,
  scripts: readonly string[],
): Promise<number> {
  const [versionRow] = await connection.query('PRAGMA user_version');
  const version = Number(versionRow?.[0]);
  if (version > scripts.length) throw new NewerDatabaseError(version, scripts.length);
  if (version === scripts.length) return version;

  // A migration that rebuilds a table would otherwise trigger the ON DELETE actions.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await runInTransaction(connection, async () => {
    for (const script of scripts.slice(version)) {
      await connection.execute(script);
    }
    const violations = await connection.query('PRAGMA foreign_key_check');
    if (violations.length > 0) {
      throw new Error(
        `Migration from version ${version} violates ${violations.length} foreign keys`,
      );
    }
    await connection.execute(`PRAGMA user_version = ${scripts.length}`);
  });
  return version;
}
