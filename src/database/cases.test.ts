import { type CaseFields, caseSchema } from '@/domain/case';

import { addDenial, addRequest, addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createCase, getCaseDetail, updateCase } from './cases';

async function setUp() {
  const database = await createTestDatabase();
  const requestId = await addRequest(database, await addTreatment(database));
  const parseFields = (overrides: Partial<CaseFields>) =>
    caseSchema.parse({ requestId, type: 'appeal', outcome: 'open', ...overrides });

  return {
    denialId: await addDenial(database, requestId),
    create: (overrides: Partial<CaseFields>) =>
      database.write((session) => createCase(session, parseFields(overrides))),
    update: (id: string, overrides: Partial<CaseFields>) =>
      database.write((session) => updateCase(session, id, parseFields(overrides))),
    load: (id: string) => database.read((session) => getCaseDetail(session, id)),
  };
}

test('step therapy keeps its drug, trial dates and result', async () => {
  const { create, load } = await setUp();
  const trial = {
    stepDrug: 'Methotrexate',
    trialStart: '2026-06-01',
    trialEnd: '2026-08-24',
    stepResult: 'Stopped for nausea.',
  };

  const id = await create({ type: 'step_therapy', ...trial });

  expect((await load(id)).caseRecord).toMatchObject(trial);
});

test('an appeal keeps the link to its denial', async () => {
  const { create, load, denialId } = await setUp();

  const id = await create({ denialId });

  expect((await load(id)).caseRecord.denialId).toBe(denialId);
});

test('a complaint has no link to a denial', async () => {
  const { create, load, denialId } = await setUp();

  const id = await create({ type: 'complaint', denialId });

  expect((await load(id)).caseRecord.denialId).toBeNull();
});

test('reopening a case removes its outcome date', async () => {
  const { create, update, load } = await setUp();
  const id = await create({ outcome: 'lost', decidedOn: '2027-01-04' });

  await update(id, { outcome: 'open', decidedOn: '2027-01-04' });

  expect((await load(id)).caseRecord.decidedOn).toBeNull();
});

test('a won case leaves the request status to the user', async () => {
  const { create, load } = await setUp();

  const id = await create({ outcome: 'won' });

  expect((await load(id)).request.status).toBe('denied');
});

test('a due date more than 10 years ahead is rejected', async () => {
  const { create } = await setUp();

  await expect(create({ dueOn: '2037-01-12' })).rejects.toMatchObject({ field: 'dueOn' });
});

test('an appeal that was filed before its denial is rejected', async () => {
  const { create, denialId } = await setUp();

  await expect(create({ denialId, filedOn: '2026-11-11' })).rejects.toMatchObject({
    field: 'filedOn',
    problem: { code: 'appeal_before_denial', decidedOn: '2026-11-12' },
  });
});
