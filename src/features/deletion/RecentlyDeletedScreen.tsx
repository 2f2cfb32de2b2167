import Trash from 'lucide-react-native/icons/trash';

import { listDeletedBatches } from '@/database/deletionList';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { DeletedBatchList } from './DeletedBatchList';

export function RecentlyDeletedScreen() {
  const query = useDatabaseQuery(['deletedBatches'], listDeletedBatches);
  const { title, emptyTitle, emptyMessage } = strings.deletion.recentlyDeleted;
  const header = <ScreenHeader title={title} onBack={navigateBack} />;

  return (
    <QueryScreen query={query} title={title}>
      {(batches) =>
        batches.length === 0 ? (
          <Screen header={header}>
            <EmptyState icon={Trash} title={emptyTitle} message={emptyMessage} />
          </Screen>
        ) : (
          <Screen header={header} isScrollable={false}>
            <DeletedBatchList batches={batches} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
