import { getRequestDetail } from '@/database/requestDetail';
import { listTreatments } from '@/database/treatments';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';

/** Loads a request with the treatments that its form can choose from. */
export function useEditableRequest(id: string) {
  return useDatabaseQuery(['editableRequest', id], async (session) => ({
    ...(await getRequestDetail(session, id)),
    treatments: await listTreatments(session),
  }));
}
