import type { Database } from '@/database/database';
import { changeRequestStatus, undoLastStatusChange } from '@/database/requestStatus';

import { createMemoryDatabaseFile } from '../../dev/node/databaseFile';
import { addDenial, addRequest, addTreatment } from '../builders';
import { createTestDatabase } from '../createTestDatabase';
import { dumpDatabase } from '../dumpDatabase';
import { injectDatabaseFaults } from './injectDatabaseFaults';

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
    const contentBefore = await dumpDatabase(database);

    for (let statementIndex = 0; ; statementIndex += 1) {
      databaseFile.failStatementAt(statementIndex);
      const [result] = await Promise.allSettled([save(database, { treatmentId, requestId })]);
      if (!databaseFile.clearFault()) break;
      expect([result.status, await dumpDatabase(database)]).toEqual(['rejected', contentBefore]);
    }
    expect(await dumpDatabase(database)).not.toEqual(contentBefore);
  },
);
