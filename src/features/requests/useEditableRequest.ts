import { getRecord } from '@/database/records';
import { listTreatments } from '@/database/treatments';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';

/** Loads a request with the treatments that its form can choose from. */
export function useEditableRequest(id: string) {
  return useDatabaseQuery(['editableRequest', id], async (session) => ({
    request: await getRecord(session, 'request', id),
    treatments: await listTreatments(session),
  }));
}
