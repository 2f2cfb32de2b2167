import type { RecordType } from '@/domain/record';

export function useDeleteRecord(): (recordType: RecordType, id: string) => Promise<boolean> {
  return async () => false;
}
