import { denialFormSchema } from '@/domain/denial';

import { addCase, addDenial } from '../../test/builders';
import { createRequestFixture } from '../../test/createRequestFixture';
import { deleteRecord } from './deletionBatch';
import { updateDenial } from './denials';

test('a denial sets the status and dates it', async () => {
  const { database, requestId, readHistory } = await createRequestFixture();
  await addDenial(database, requestId, { decidedOn: '2026-11-12' });
  expect((await readHistory()).at(-1)).toEqual(['denied', '2026-11-12']);
});

test('the wording is stored untrimmed, without null characters', async () => {
  const { database, requestId, readDetail } = await createRequestFixture();
  await addDenial(database, requestId, { originalWording: '  First\u0000 line\n\nSecond line ' });
  expect((await readDetail()).denials[0]?.originalWording).toBe('  First line\n\nSecond line ');
});

test('a partial denial sets partially approved with its period', async () => {
  const { database, requestId, readDetail } = await createRequestFixture();
  await addDenial(database, requestId, { isPartial: true, approvedUntil: '2027-03-31' });
  expect((await readDetail()).request).toMatchObject({
    status: 'partially_approved',
    approvedUntil: '2027-03-31',
  });
});

test('an earlier denial keeps the status', async () => {
  const { database, requestId, readStatus } = await createRequestFixture({
    status: 'approved',
    changedOn: '2026-12-01',
  });
  await addDenial(database, requestId, { isEarlier: true });
  expect(await readStatus()).toBe('approved');
});

test('a request entered as denied and its denial are one history entry', async () => {
  const { database, requestId, readHistory } = await createRequestFixture({ status: 'denied' });
  await addDenial(database, requestId, { decidedOn: '2026-11-12' });
  expect(await readHistory()).toEqual([['denied', '2026-11-12']]);
});

test('a partial denial keeps an earlier partial approval in the history', async () => {
  const approval = { status: 'partially_approved', changedOn: '2026-11-20' } as const;
  const { database, requestId, readHistory } = await createRequestFixture(approval);
  await addDenial(database, requestId, { decidedOn: '2027-01-05', isPartial: true });
  expect(await readHistory()).toEqual([
    ['partially_approved', '2026-11-20'],
    ['partially_approved', '2027-01-05'],
  ]);
});

test('a partial approval and its denial of the same day are one history entry', async () => {
  const approval = { status: 'partially_approved', changedOn: '2026-11-20' } as const;
  const { database, requestId, readHistory } = await createRequestFixture(approval);
  await addDenial(database, requestId, { decidedOn: '2026-11-20', isPartial: true });
  expect(await readHistory()).toEqual([['partially_approved', '2026-11-20']]);
});

test('a denial before the submission is rejected', async () => {
  const { database, requestId } = await createRequestFixture();
  await expect(addDenial(database, requestId, { decidedOn: '2026-11-02' })).rejects.toMatchObject({
    field: 'decidedOn',
    problem: { earliestDate: '2026-11-03' },
  });
});

test('a denial before the approval is rejected unless it is marked as earlier', async () => {
  const { database, requestId, changeStatus } = await createRequestFixture();
  await changeStatus({ status: 'approved', changedOn: '2026-12-01' });
  await expect(addDenial(database, requestId, { decidedOn: '2026-11-12' })).rejects.toMatchObject({
    field: 'decidedOn',
    problem: { code: 'denial_before_decision', decidedOn: '2026-12-01' },
  });
});

test('an older partial denial does not replace the status of the latest denial', async () => {
  const { database, requestId, readStatus } = await createRequestFixture();
  await addDenial(database, requestId, { decidedOn: '2026-12-20' });
  await addDenial(database, requestId, { decidedOn: '2026-11-12', isPartial: true });
  expect(await readStatus()).toBe('denied');
});

test('a denial that replaces a deleted one takes over its history entry', async () => {
  const { database, requestId, readHistory } = await createRequestFixture();
  const deletedId = await addDenial(database, requestId, { decidedOn: '2026-11-12' });
  await database.write((session) => deleteRecord(session, 'denial', deletedId));
  await addDenial(database, requestId, { decidedOn: '2026-11-10' });
  expect(await readHistory()).toEqual([
    ['submitted', '2026-11-03'],
    ['denied', '2026-11-10'],
  ]);
});

describe('editing a denial', () => {
  async function createDeniedFixture() {
    const fixture = await createRequestFixture();
    const denialId = await addDenial(fixture.database, fixture.requestId);
    async function editDenial(changes: object) {
      const [denial] = (await fixture.readDetail()).denials;
      const fields = denialFormSchema.parse({ ...denial, isEarlier: false, ...changes });
      await fixture.database.write((session) => updateDenial(session, denialId, fields));
    }
    return { ...fixture, denialId, editDenial };
  }

  test('moves its history entry', async () => {
    const { editDenial, readHistory } = await createDeniedFixture();
    await editDenial({ decidedOn: '2026-11-14' });
    expect((await readHistory()).at(-1)).toEqual(['denied', '2026-11-14']);
  });

  test('to partial changes the status that it set', async () => {
    const { editDenial, readStatus } = await createDeniedFixture();
    await editDenial({ isPartial: true });
    expect(await readStatus()).toBe('partially_approved');
  });

  test('from partial to full removes the approval period', async () => {
    const { editDenial, readDetail } = await createDeniedFixture();
    await editDenial({ isPartial: true, approvedUntil: '2027-03-31' });
    await editDenial({ isPartial: false });
    expect((await readDetail()).request.approvedUntil).toBeNull();
  });

  test('cannot move it past the approval that overturned it', async () => {
    const { changeStatus, editDenial } = await createDeniedFixture();
    await changeStatus({ status: 'approved', changedOn: '2026-12-01' });
    await expect(editDenial({ decidedOn: '2026-12-02' })).rejects.toMatchObject({
      field: 'decidedOn',
      problem: { latestDate: '2026-12-01' },
    });
  });

  test('cannot move it past the filing of its appeal', async () => {
    const { database, requestId, denialId, editDenial } = await createDeniedFixture();
    await addCase(database, requestId, { denialId, filedOn: '2026-11-20' });
    await expect(editDenial({ decidedOn: '2026-12-20' })).rejects.toMatchObject({
      field: 'decidedOn',
      problem: { latestDate: '2026-11-20' },
    });
  });

  test('keeps a later approval', async () => {
    const { changeStatus, editDenial, readStatus } = await createDeniedFixture();
    await changeStatus({ status: 'approved' });
    await editDenial({ originalWording: 'Corrected' });
    expect(await readStatus()).toBe('approved');
  });
});
