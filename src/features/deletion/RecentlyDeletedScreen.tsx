import Trash from 'lucide-react-native/icons/trash';

import { listDeletedBatches } from '@/database/deletionList';
import { navigateBack } from '@/features/common/routes';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { DeletedBatchList } from './DeletedBatchList';

export function RecentlyDeletedScreen() {
  const {
    data: batches,
    isError,
    refetch,
  } = useDatabaseQuery(['deletedBatches'], listDeletedBatches);
  const { title, emptyTitle, emptyMessage } = strings.deletion.recentlyDeleted;
  const header = <ScreenHeader title={title} onBack={navigateBack} />;

  if (isError || !batches) {
    return (
      <Screen header={header}>
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  if (batches.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Trash} title={emptyTitle} message={emptyMessage} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <DeletedBatchList batches={batches} />
    </Screen>
  );
}
