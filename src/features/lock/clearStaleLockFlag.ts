import type { Dependencies } from '@/database/dependencies';

/** The iOS keychain outlives an uninstall, so a new installation can find the old one's flag. */
export async function clearStaleLockFlag({
  database,
  lockFlagStore,
}: Pick<Dependencies, 'database' | 'lockFlagStore'>): Promise<void> {
  // If the write fails, the stale flag only asks for an unlock.
  if (database.isNew) await Promise.allSettled([lockFlagStore.write(false)]);
}
