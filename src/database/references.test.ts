import { addCase, addReference, addRequest, addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { listReferences } from './references';

async function setUp() {
  const database = await createTestDatabase();
  const treatmentId = await addTreatment(database);
  const request = {
    ownerType: 'request',
    ownerId: await addRequest(database, treatmentId),
  } as const;
  const appeal = { ownerType: 'case', ownerId: await addCase(database, request.ownerId) } as const;
  await addReference(database, appeal, { label: 'Appeal number', value: 'AP-1' });
  await addReference(database, request, { label: 'Claim number', value: 'CL-1' });
  return { database, treatmentId, request, appeal };
}

test('a request lists its own numbers, then those of its cases', async () => {
  const { database, request } = await setUp();

  const references = await database.read((session) => listReferences(session, request));

  expect(references).toMatchObject([{ value: 'CL-1' }, { value: 'AP-1' }]);
});

test('a case lists only its own numbers', async () => {
  const { database, appeal } = await setUp();

  const references = await database.read((session) => listReferences(session, appeal));

  expect(references).toMatchObject([{ value: 'AP-1' }]);
});

test('a request lists no number of another request', async () => {
  const { database, treatmentId } = await setUp();
  const ownerId = await addRequest(database, treatmentId);

  const references = await database.read((session) =>
    listReferences(session, { ownerType: 'request', ownerId }),
  );

  expect(references).toEqual([]);
});
