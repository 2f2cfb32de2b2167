import type { Database } from '@/database/database';
import { changeRequestStatus, undoLastStatusChange } from '@/database/requestStatus';

import { createMemoryDatabaseFile } from '../../dev/node/databaseFile';
import { addDenial, addRequest, addTreatment } from '../builders';
import { createTestDatabase } from '../createTestDatabase';
import { dumpDatabase } from '../dumpDatabase';
import { expectAtomicity } from './expectAtomicity';
import { injectDatabaseFaults, injectStatementFault } from './injectDatabaseFaults';

type Save = (
  database: Database,
  ids: { treatmentId: string; requestId: string },
) => Promise<unknown>;

const approval = {
  status: 'approved',
  changedOn: '2026-12-01',
  approvedFrom: null,
  approvedUntil: null,
} as const;

const saves: Record<string, Save> = {
  treatment: (database) => addTreatment(database),
  request: (database, { treatmentId }) => addRequest(database, treatmentId),
  denial: (database, { requestId }) => addDenial(database, requestId),
  approval: (database, { requestId }) =>
    database.write((session) => changeRequestStatus(session, requestId, approval)),
  undo: (database, { requestId }) =>
    database.write((session) => undoLastStatusChange(session, requestId)),
};

test.each(Object.entries(saves))(
  'a failure at any statement of the %s save changes nothing',
  async (_name, save) => {
    const databaseFile = injectDatabaseFaults(createMemoryDatabaseFile());
    const database = await createTestDatabase({ databaseFile });
    const treatmentId = await addTreatment(database);
    const requestId = await addRequest(database, treatmentId);
    await addDenial(database, requestId);

    await expectAtomicity({
      injectFault: (index) => injectStatementFault(databaseFile, index),
      operation: () => save(database, { treatmentId, requestId }),
      readState: () => dumpDatabase(database),
    });
  },
);
