import type { Dependencies } from '@/database/dependencies';

export async function reconcileReminders(
  _dependencies: Pick<Dependencies, 'database' | 'keyValueStore' | 'notifications'>,
): Promise<void> {}
