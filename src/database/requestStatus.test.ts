import { addDenial } from '../../test/builders';
import { createRequestFixture } from '../../test/createRequestFixture';
import { listReportRequests } from './reportRecords';
import { expireApprovals, undoLastStatusChange } from './requestStatus';
import { listTimelinePage } from './timeline';

describe('changing the status', () => {
  test('adds a dated entry to the history', async () => {
    const { changeStatus, readHistory } = await createRequestFixture();
    await changeStatus({ status: 'pending', changedOn: '2026-11-05' });
    expect(await readHistory()).toEqual([
      ['submitted', '2026-11-03'],
      ['pending', '2026-11-05'],
    ]);
  });

  test('to submitted sets the submitted date', async () => {
    const { changeStatus, readDetail } = await createRequestFixture({
      status: 'draft',
      submittedOn: null,
    });
    await changeStatus({ status: 'submitted', changedOn: '2027-01-08' });
    expect((await readDetail()).request.submittedOn).toBe('2027-01-08');
  });

  test('to approved stores the approval period', async () => {
    const { changeStatus, readDetail } = await createRequestFixture();
    const period = { approvedFrom: '2026-12-01', approvedUntil: '2027-05-31' };
    await changeStatus({ status: 'approved', ...period });
    expect((await readDetail()).request).toMatchObject({ status: 'approved', ...period });
  });

  test('rejects a transition that is not offered', async () => {
    const { changeStatus } = await createRequestFixture({ status: 'draft' });
    await expect(changeStatus({ status: 'approved' })).rejects.toMatchObject({
      problem: { code: 'status_not_allowed' },
    });
  });

  test('rejects a decision before the submission', async () => {
    const { changeStatus } = await createRequestFixture();
    await expect(
      changeStatus({ status: 'approved', changedOn: '2026-11-02' }),
    ).rejects.toMatchObject({
      problem: { code: 'date_too_early', earliestDate: '2026-11-03' },
    });
  });

  test('rejects an overturn before the denial', async () => {
    const { database, requestId, changeStatus } = await createRequestFixture();
    await addDenial(database, requestId, { decidedOn: '2026-11-12' });
    await expect(
      changeStatus({ status: 'approved', changedOn: '2026-11-11' }),
    ).rejects.toMatchObject({
      problem: { earliestDate: '2026-11-12' },
    });
  });
});

describe('undo', () => {
  test('returns to the previous status and clears the approval period', async () => {
    const { database, requestId, changeStatus, readDetail } = await createRequestFixture();
    await changeStatus({ status: 'approved', approvedUntil: '2027-05-31' });
    await database.write((session) => undoLastStatusChange(session, requestId));
    expect((await readDetail()).request).toMatchObject({
      status: 'submitted',
      approvedUntil: null,
    });
  });

  test('removes the last change also when the clock was set back before it', async () => {
    const { clock, database, requestId, changeStatus, readStatus } = await createRequestFixture();
    await changeStatus({ status: 'pending' });
    clock.setNow('2027-01-01T00:00:00Z');
    await changeStatus({ status: 'withdrawn' });
    await database.write((session) => undoLastStatusChange(session, requestId));
    expect(await readStatus()).toBe('pending');
  });

  test('keeps the first entry of the history', async () => {
    const { database, requestId, readHistory } = await createRequestFixture();
    await database.write((session) => undoLastStatusChange(session, requestId));
    expect(await readHistory()).toEqual([['submitted', '2026-11-03']]);
  });
});

describe('an undone change', () => {
  async function createUndoneFixture() {
    const fixture = await createRequestFixture();
    await fixture.changeStatus({ status: 'approved' });
    await fixture.database.write((session) => undoLastStatusChange(session, fixture.requestId));
    return fixture;
  }

  test('is not in the history', async () => {
    const { readHistory } = await createUndoneFixture();
    expect(await readHistory()).toEqual([['submitted', '2026-11-03']]);
  });

  test('is not in the timeline', async () => {
    const { database } = await createUndoneFixture();
    const { events } = await database.read((session) => listTimelinePage(session, {}));
    expect(events.map(({ type }) => type)).toEqual(['treatment', 'request']);
  });

  test('is not in a report', async () => {
    const { database } = await createUndoneFixture();
    const requests = await database.read((session) =>
      listReportRequests(session, { type: 'everyone' }),
    );
    expect(requests).toMatchObject([{ statusChanges: [{ status: 'submitted' }] }]);
  });
});

describe('expiry', () => {
  async function createExpiredFixture() {
    const fixture = await createRequestFixture({
      status: 'partially_approved',
      approvedUntil: '2027-01-11',
    });
    fixture.clock.setNow('2027-01-12T05:00:00Z');
    await fixture.database.write(expireApprovals);
    return fixture;
  }

  test('applies at local midnight and leaves updatedAt alone', async () => {
    const { readDetail } = await createExpiredFixture();
    expect((await readDetail()).request).toMatchObject({
      status: 'expired',
      updatedAt: '2027-01-11T15:00:00.000Z',
    });
  });

  test('does not apply while the last day lasts locally', async () => {
    const { clock, database, readStatus } = await createRequestFixture({
      status: 'approved',
      approvedUntil: '2027-01-11',
    });
    clock.setNow('2027-01-12T04:59:00Z');
    await database.write(expireApprovals);
    expect(await readStatus()).toBe('approved');
  });

  test('is reversed by extending the date', async () => {
    const { editRequest, readStatus } = await createExpiredFixture();
    await editRequest({ approvedUntil: '2027-06-30' });
    expect(await readStatus()).toBe('partially_approved');
  });

  test('is reversed when a wrong clock is corrected', async () => {
    const { clock, database, readStatus } = await createExpiredFixture();
    clock.setNow('2027-01-11T15:00:00Z');
    await database.write(expireApprovals);
    expect(await readStatus()).toBe('partially_approved');
  });
});

test('rejects Pending dated before the submission', async () => {
  const { changeStatus } = await createRequestFixture();
  await expect(changeStatus({ status: 'pending', changedOn: '2026-11-02' })).rejects.toMatchObject({
    field: 'changedOn',
  });
});
