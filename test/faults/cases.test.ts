import { createCase, updateCase } from '@/database/cases';
import {
  createCommunication,
  setFollowUpCompleted,
  updateCommunication,
} from '@/database/communications';
import type { Session } from '@/database/database';
import { createReference, updateReference } from '@/database/references';
import { caseSchema } from '@/domain/case';
import { communicationSchema } from '@/domain/communication';

import { createMemoryDatabaseFile } from '../../dev/node/databaseFile';
import { loadSampleRecords } from '../../dev/sampleRecords';
import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { createTestDatabase } from '../createTestDatabase';
import { dumpDatabase } from '../dumpDatabase';
import { expectAtomicity } from './expectAtomicity';
import { injectDatabaseFaults, injectStatementFault } from './injectDatabaseFaults';

const requestId = SAMPLE_IDS.adalimumabRequest;
const appeal = caseSchema.parse({ requestId, type: 'appeal', outcome: 'open' });
const reference = { ownerType: 'request', ownerId: requestId, label: 'Claim', value: '1' } as const;
const call = communicationSchema.parse({
  treatmentId: SAMPLE_IDS.adalimumab,
  requestId,
  occurredAt: '2027-01-11T15:00:00.000Z',
  channel: 'phone',
  party: 'Example Health',
  summary: 'Fax received.',
});

const writes: Record<string, (session: Session) => Promise<unknown>> = {
  createCase: (session) => createCase(session, appeal),
  updateCase: (session) => updateCase(session, SAMPLE_IDS.stepTherapy, appeal),
  createCommunication: (session) => createCommunication(session, call, reference),
  updateCommunication: (session) => updateCommunication(session, SAMPLE_IDS.adalimumabCall, call),
  setFollowUpCompleted: (session) => setFollowUpCompleted(session, SAMPLE_IDS.followUpCall, true),
  createReference: (session) => createReference(session, reference),
  updateReference: (session) => updateReference(session, SAMPLE_IDS.adalimumabReference, reference),
};

test.each(Object.entries(writes))(
  'a failure at any statement of %s changes nothing',
  async (_name, write) => {
    const databaseFile = injectDatabaseFaults(createMemoryDatabaseFile());
    const database = await createTestDatabase({ databaseFile });
    await database.write(loadSampleRecords);

    await expectAtomicity({
      injectFault: (index) => injectStatementFault(databaseFile, index),
      operation: () => database.write(write),
      readState: () => dumpDatabase(database),
    });
  },
);
