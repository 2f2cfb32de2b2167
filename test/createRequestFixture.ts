import { getRequestDetail } from '@/database/requestDetail';
import { updateRequest } from '@/database/requests';
import { changeRequestStatus } from '@/database/requestStatus';
import { type RequestFormFields, requestFormSchema } from '@/domain/request';
import { type StatusFormFields, statusFormSchema } from '@/domain/statusChange';

import { createFakeClock } from '../dev/clock.fake';
import { addRequest, addTreatment } from './builders';
import { createTestDatabase } from './createTestDatabase';

/** One treatment with one request, submitted on 2026-11-03 unless `overrides` says otherwise. */
export async function createRequestFixture(overrides: Partial<RequestFormFields> = {}) {
  const clock = createFakeClock();
  const database = await createTestDatabase({ clock });
  const treatmentId = await addTreatment(database);
  const requestId = await addRequest(database, treatmentId, overrides);
  const readDetail = () => database.read((session) => getRequestDetail(session, requestId));

  return {
    clock,
    database,
    treatmentId,
    requestId,
    readDetail,
    readStatus: async () => (await readDetail()).request.status,
    readHistory: async () =>
      (await readDetail()).history.map(({ status, changedOn }) => [status, changedOn]),
    async editRequest(changes: Partial<RequestFormFields>) {
      const fields = requestFormSchema.parse({ ...(await readDetail()).request, ...changes });
      await database.write((session) => updateRequest(session, requestId, fields));
    },
    changeStatus: (fields: Partial<StatusFormFields>) =>
      database.write((session) =>
        changeRequestStatus(
          session,
          requestId,
          statusFormSchema.parse({ changedOn: '2026-12-01', ...fields }),
        ),
      ),
  };
}
