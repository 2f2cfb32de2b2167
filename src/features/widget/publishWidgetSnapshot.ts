import { Mutex } from 'async-mutex';

import type { Dependencies } from '@/database/dependencies';

import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { loadWidgetInput, type WidgetInputDependencies } from './loadWidgetInput';

// Keeps a snapshot built before the lock was turned on from replacing a later one.
const publishMutex = new Mutex();

export function publishWidgetSnapshot(
  dependencies: WidgetInputDependencies & Pick<Dependencies, 'widget'>,
): Promise<void> {
  return publishMutex.runExclusive(async () => {
    const input = await loadWidgetInput(dependencies);
    await dependencies.widget.publish(buildWidgetSnapshot(input));
  });
}
