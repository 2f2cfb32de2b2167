import { addCommunication, addDenial, addRequest, addTreatment } from '../../test/builders';
import { createRequestFixture } from '../../test/createRequestFixture';
import { getRecord } from './records';
import { findLastPlanDetails } from './requests';

test('a new request can start as an expired approval', async () => {
  const { readStatus, readHistory } = await createRequestFixture({
    status: 'expired',
    approvedUntil: '2026-12-31',
  });
  expect([await readStatus(), await readHistory()]).toEqual([
    'expired',
    [['approved', '2026-11-10']],
  ]);
});

test('a new expired request needs an end date in the past', async () => {
  await expect(
    createRequestFixture({ status: 'expired', approvedUntil: '2027-01-11' }),
  ).rejects.toMatchObject({
    field: 'approvedUntil',
  });
});

test('a new approved request needs its decision date', async () => {
  await expect(createRequestFixture({ status: 'approved', changedOn: null })).rejects.toMatchObject(
    {
      field: 'changedOn',
      problem: { code: 'date_required' },
    },
  );
});

test('a new withdrawn request takes the date of its withdrawal', async () => {
  const { readHistory } = await createRequestFixture({
    status: 'withdrawn',
    changedOn: '2026-11-20',
  });
  expect(await readHistory()).toEqual([['withdrawn', '2026-11-20']]);
});

test('a date exactly 10 years ahead is accepted', async () => {
  const { readDetail } = await createRequestFixture({ decisionDueOn: '2037-01-11' });
  expect((await readDetail()).request.decisionDueOn).toBe('2037-01-11');
});

test('a date more than 10 years ahead is rejected', async () => {
  await expect(createRequestFixture({ decisionDueOn: '2037-01-12' })).rejects.toMatchObject({
    field: 'decisionDueOn',
    problem: { code: 'date_too_far_ahead' },
  });
});

test('the submitted date cannot move past a denial', async () => {
  const { database, requestId, editRequest } = await createRequestFixture();
  await addDenial(database, requestId, { decidedOn: '2026-11-12' });
  await expect(editRequest({ submittedOn: '2026-11-13' })).rejects.toMatchObject({
    field: 'submittedOn',
    problem: { code: 'date_too_late', latestDate: '2026-11-12' },
  });
});

test('editing the submitted date moves its history entry', async () => {
  const { editRequest, readHistory } = await createRequestFixture();
  await editRequest({ submittedOn: '2026-11-01' });
  expect(await readHistory()).toEqual([['submitted', '2026-11-01']]);
});

test('the edit form follows the transition rules', async () => {
  const { editRequest } = await createRequestFixture();
  await expect(editRequest({ status: 'draft' })).rejects.toMatchObject({ field: 'status' });
});

test('the edit form stores no approval period for a request that is not approved', async () => {
  const { editRequest, readDetail } = await createRequestFixture();
  await editRequest({ approvedUntil: '2027-06-30' });
  expect((await readDetail()).request.approvedUntil).toBeNull();
});

test('an edit that began before midnight extends an approval that has since expired', async () => {
  const { editRequest, readStatus } = await createRequestFixture({
    status: 'expired',
    approvedUntil: '2027-01-10',
  });
  await editRequest({ status: 'approved', approvedUntil: '2027-06-30' });
  expect(await readStatus()).toBe('approved');
});

test('moving a request to another treatment moves its communications', async () => {
  const { database, treatmentId, requestId, editRequest } = await createRequestFixture();
  const communicationId = await addCommunication(database, treatmentId, { requestId });
  const otherTreatmentId = await addTreatment(database, { name: 'Lumbar MRI' });
  await editRequest({ treatmentId: otherTreatmentId });
  const communication = await database.read((session) =>
    getRecord(session, 'communication', communicationId),
  );
  expect(communication.treatmentId).toBe(otherTreatmentId);
});

test('moving a request does not count as an edit of its communications', async () => {
  const { clock, database, treatmentId, requestId, editRequest } = await createRequestFixture();
  const communicationId = await addCommunication(database, treatmentId, { requestId });
  clock.advanceBy(60_000);
  await editRequest({ treatmentId: await addTreatment(database, { name: 'Lumbar MRI' }) });
  const communication = await database.read((session) =>
    getRecord(session, 'communication', communicationId),
  );
  expect(communication.updatedAt).toBe(communication.createdAt);
});

test("plan details come from the same patient's last request", async () => {
  const { database } = await createRequestFixture({ memberId: 'XH 4410 2298' });
  const treatmentId = await addTreatment(database, { name: 'Lumbar MRI' });
  expect(await database.read((session) => findLastPlanDetails(session, treatmentId))).toMatchObject(
    {
      memberId: 'XH 4410 2298',
    },
  );
});

test('plan details do not come from an older request that was entered later', async () => {
  const { clock, database, treatmentId } = await createRequestFixture({ memberId: 'CURRENT' });
  clock.advanceBy(1000);
  await addRequest(database, treatmentId, { submittedOn: '2025-02-03', memberId: 'FORMER' });
  const planDetails = await database.read((session) => findLastPlanDetails(session, treatmentId));
  expect(planDetails?.memberId).toBe('CURRENT');
});

test("plan details never come from another patient's request", async () => {
  const { database } = await createRequestFixture({ memberId: 'XH 4410 2298' });
  const treatmentId = await addTreatment(database, { patientName: 'Mom' });
  expect(await database.read((session) => findLastPlanDetails(session, treatmentId))).toBeNull();
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a deadline keeps its day through five edits in %s',
  async (timeZone) => {
    const { clock, editRequest, readDetail } = await createRequestFixture({
      decisionDueOn: '2027-03-01',
    });
    clock.setTimeZone(timeZone);
    for (const editIndex of [1, 2, 3, 4, 5]) await editRequest({ notes: `Edit ${editIndex}` });
    expect((await readDetail()).request.decisionDueOn).toBe('2027-03-01');
  },
);
