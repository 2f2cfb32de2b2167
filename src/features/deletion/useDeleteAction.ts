import Trash from 'lucide-react-native/icons/trash';

import type { RecordType } from '@/domain/record';
import { navigateBack } from '@/features/common/navigateBack';
import type { SheetAction } from '@/ui/ActionSheet';

import { useDeleteRecord } from './useDeleteRecord';

/** The menu action of a detail screen: it deletes the record and leaves the screen. */
export function useDeleteAction(recordType: RecordType, id: string, label: string): SheetAction {
  const deleteRecord = useDeleteRecord();
  return {
    label,
    icon: Trash,
    isDestructive: true,
    async onPress() {
      if (await deleteRecord(recordType, id)) navigateBack();
    },
  };
}
