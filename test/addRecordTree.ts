import type { Database } from '@/database/database';

import {
  addAttachment,
  addCase,
  addCommunication,
  addDenial,
  addReference,
  addRequest,
  addTreatment,
} from './builders';

/** Saves one record of each type under one treatment, and returns the ids by record type. */
export async function addRecordTree(database: Database) {
  const treatment = await addTreatment(database);
  const request = await addRequest(database, treatment);
  const denial = await addDenial(database, request);
  const communication = await addCommunication(database, treatment, { requestId: request });
  return {
    treatment,
    request,
    denial,
    communication,
    case: await addCase(database, request, { denialId: denial }),
    reference: await addReference(database, { ownerType: 'communication', ownerId: communication }),
    attachment: await addAttachment(
      database,
      { ownerType: 'denial', ownerId: denial },
      { localPath: 'letter.pdf', thumbnailPath: 'letter-thumbnail.jpg' },
    ),
  };
}
