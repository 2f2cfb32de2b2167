import { openSqliteConnection } from '@/device/sqliteConnection';
import type { DatabaseFile } from '@/services/databaseFile';

const FILE_INDEX_KEY = 'dev.databaseFileIndex';
const DAMAGED_COPY_KEY = 'dev.hasDamagedDatabase';

/** The real expo-sqlite connection. A browser cannot rename a file, so the next name is used. */
export function createBrowserDatabaseFile(): DatabaseFile {
  const getFileIndex = () => Number(localStorage.getItem(FILE_INDEX_KEY));
  return {
    open: () => openSqliteConnection(`onrecord-${getFileIndex()}.db`),
    async keepAsDamagedCopy() {
      localStorage.setItem(FILE_INDEX_KEY, String(getFileIndex() + 1));
      localStorage.setItem(DAMAGED_COPY_KEY, 'true');
    },
    hasDamagedCopy: async () => localStorage.getItem(DAMAGED_COPY_KEY) !== null,
    removeDamagedCopies: async () => localStorage.removeItem(DAMAGED_COPY_KEY),
  };
}
