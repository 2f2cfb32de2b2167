import type { Dependencies } from '@/database/dependencies';

export async function purgeExpiredRecords(
  _dependencies: Pick<Dependencies, 'database' | 'fileStore'>,
): Promise<void> {}
