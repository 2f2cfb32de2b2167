import type { DeletedBatch } from '@/database/deletionList';
import { useDependencies } from '@/features/common/DependenciesContext';
import { strings } from '@/i18n';

import { getRecordTitle, listChildBatches } from './batchPresentation';
import { purgeBatches } from './purgeRecords';
import { useConfirmedPurge } from './useConfirmedPurge';

/** "Delete now" for one of `batches`, or for all of them. */
export function usePurgeBatches(batches: DeletedBatch[]) {
  const dependencies = useDependencies();
  const text = strings.deletion.purge;
  const { confirmPurge } = useConfirmedPurge(text.done);

  function purgeBatch(batch: DeletedBatch): Promise<void> {
    const childCount = listChildBatches(batch, batches).length;
    const question = {
      title: text.title(batch.root.recordType),
      message: text.message(getRecordTitle(batch.root), childCount),
      confirmLabel: text.action,
    };
    return confirmPurge(question, () => purgeBatches(dependencies, [batch.id]));
  }

  function purgeAllBatches(): Promise<void> {
    const batchIds = batches.map(({ id }) => id);
    const question = {
      title: text.allTitle,
      message: text.allMessage(batchIds.length),
      confirmLabel: text.allAction,
    };
    return confirmPurge(question, () => purgeBatches(dependencies, batchIds));
  }

  return { purgeBatch, purgeAllBatches };
}
