import type { RecordType } from '@/domain/recordTypes';

export function useDeleteRecord(): (recordType: RecordType, id: string) => Promise<boolean> {
  return async () => false;
}
