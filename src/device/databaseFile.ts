import { Directory, Paths } from 'expo-file-system';

import type { DatabaseFile } from '@/services/databaseFile';

import { openSqliteConnection } from './sqliteConnection';

const DAMAGED_COPY_PREFIX = 'damaged-database-';

export function createDatabaseFile(): DatabaseFile {
  const recordsDirectory = new Directory(Paths.document, 'records');
  // A directory of its own, so that the WAL file moves together with a damaged database.
  const getDatabaseDirectory = () => new Directory(recordsDirectory, 'database');
  const listDamagedCopies = () =>
    recordsDirectory.list().filter(({ name }) => name.startsWith(DAMAGED_COPY_PREFIX));

  return {
    async open() {
      const directory = getDatabaseDirectory();
      directory.create({ intermediates: true, idempotent: true });
      return openSqliteConnection('onrecord.db', directory.uri);
    },
    async keepAsDamagedCopy() {
      const copyDirectory = new Directory(recordsDirectory, `${DAMAGED_COPY_PREFIX}${Date.now()}`);
      copyDirectory.create();
      // Before Android 8, `rename` leaves the files of a directory behind without an error.
      await getDatabaseDirectory().move(copyDirectory);
    },
    hasDamagedCopy: async () => listDamagedCopies().length > 0,
    async removeDamagedCopies() {
      listDamagedCopies().forEach((copy) => copy.delete());
    },
  };
}
