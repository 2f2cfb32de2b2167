import type { Dependencies } from '@/database/dependencies';

export async function publishWidgetSnapshot(
  _dependencies: Pick<Dependencies, 'database' | 'keyValueStore' | 'lockFlagStore' | 'widget'>,
): Promise<void> {}
