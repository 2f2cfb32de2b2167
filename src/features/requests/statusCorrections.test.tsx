import { act, screen, waitFor } from '@testing-library/react-native';

import { getRequestDetail } from '@/database/requestDetail';
import { changeRequestStatus, undoLastStatusChange } from '@/database/requestStatus';
import type { RequestFormFields } from '@/domain/request';

import { addCase, addDenial, addRequest, addTreatment } from '../../../test/builders';
import {
  chooseOption,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

async function createRequestApp(overrides: Partial<RequestFormFields> = {}) {
  const app = await createTestApp();
  const requestId = await addRequest(app.database, await addTreatment(app.database), overrides);
  const readDetail = () => app.database.read((session) => getRequestDetail(session, requestId));
  return { app, requestId, readDetail };
}

test('a denial whose status change was undone can set the status again', async () => {
  const { app, requestId, readDetail } = await createRequestApp();
  await addDenial(app.database, requestId);
  await app.database.write((session) => undoLastStatusChange(session, requestId));
  await renderApp(app, `/request/${requestId}`);
  await pressButton('Set the status to Denied');
  await waitFor(async () => expect((await readDetail()).request.status).toBe('denied'));
});

test('a denial whose change was undone can set an approved request to denied again', async () => {
  const { app, requestId, readDetail } = await createRequestApp({ status: 'approved' });
  await addDenial(app.database, requestId, { decidedOn: '2027-01-05' });
  await app.database.write((session) => undoLastStatusChange(session, requestId));
  await renderApp(app, `/request/${requestId}`);
  await pressButton('Set the status to Denied');
  await waitFor(async () => expect((await readDetail()).request.status).toBe('denied'));
});

test('a denial before the approval does not question the status', async () => {
  const approval = { status: 'approved', changedOn: '2026-12-01' } as const;
  const { app, requestId } = await createRequestApp(approval);
  await addDenial(app.database, requestId, { isEarlier: true });
  await renderApp(app, `/request/${requestId}`);
  await screen.findByRole('button', { name: 'Edit denial' });
  expect(screen.queryByRole('button', { name: 'Set the status to Denied' })).toBeNull();
});

test('setting the status of a partial denial again asks for its approval period', async () => {
  const { app, requestId } = await createRequestApp();
  await addDenial(app.database, requestId, { isPartial: true, approvedUntil: '2027-02-20' });
  await app.database.write((session) => undoLastStatusChange(session, requestId));
  await renderApp(app, `/request/${requestId}`);
  await pressButton('Set the status to Partially approved');
  expect(await screen.findByLabelText('Approved through')).toBeVisible();
});

test('deleting a partial denial says that undoing its change removes the approval', async () => {
  const { app, requestId } = await createRequestApp();
  await addDenial(app.database, requestId, { isPartial: true, approvedUntil: '2027-02-20' });
  await renderApp(app, `/request/${requestId}`);
  await pressButton('More denial actions');
  await pressButton('Delete denial');
  expect(await screen.findByText(/the approval through Feb 20, 2027 is removed/)).toBeVisible();
});

test('an earlier denial can be added to a withdrawn request', async () => {
  const { app, requestId } = await createRequestApp({ status: 'withdrawn' });
  await renderApp(app, `/denial/new?requestId=${requestId}`);
  expect(await screen.findByRole('switch', { name: /This is an earlier denial/ })).toBeVisible();
});

test('a request that is denied again after a won appeal offers a new appeal', async () => {
  const { app, requestId } = await createRequestApp();
  const denialId = await addDenial(app.database, requestId);
  await addCase(app.database, requestId, { denialId, outcome: 'won', decidedOn: '2026-12-01' });
  await addDenial(app.database, requestId, { decidedOn: '2027-01-05' });
  await renderApp(app, `/request/${requestId}`);
  expect(await screen.findByRole('button', { name: 'Add appeal' })).toBeVisible();
});

test('a decided appeal without a filed date says that its deadline stays open', async () => {
  const { app, requestId } = await createRequestApp({ status: 'denied' });
  await renderApp(app, `/case/new?requestId=${requestId}&type=appeal`);
  await chooseOption('Lost');
  expect(await screen.findByText(/appeal deadline stays open/)).toBeVisible();
});

test('the edit form corrects the decision date of an approval', async () => {
  const { app, requestId, readDetail } = await createRequestApp({ status: 'approved' });
  await renderApp(app, `/request/${requestId}/edit`);
  await fillField('Decision date', '11/20/26');
  await pressButton('Save request');
  await waitFor(async () =>
    expect((await readDetail()).history).toMatchObject([{ changedOn: '2026-11-20' }]),
  );
});

test('undoing the overturn of a partial approval says that its dates stay', async () => {
  const { app, requestId } = await createRequestApp({ status: 'partially_approved' });
  await app.database.write((session) =>
    changeRequestStatus(session, requestId, {
      status: 'approved',
      changedOn: '2026-12-01',
      approvedFrom: null,
      approvedUntil: '2027-06-30',
    }),
  );
  await renderApp(app, `/request/${requestId}/status`);
  await pressButton('Undo last change');
  expect(await screen.findByText(/will still show as approved through Jun 30, 2027/)).toBeVisible();
});

test('an invalid approval date is shown even after the status has changed', async () => {
  const { app, requestId } = await createRequestApp();
  await renderApp(app, `/request/${requestId}/status`);
  await chooseOption('Approved');
  await fillField('Approved through', '6/31/27');
  await chooseOption('Pending');
  await pressButton('Save status');
  expect(await screen.findByText(/Enter a real date/)).toBeVisible();
});

test('Change status keeps what was typed when the approval expires', async () => {
  const { app, requestId } = await createRequestApp({
    status: 'partially_approved',
    approvedUntil: '2027-01-11',
  });
  await renderApp(app, `/request/${requestId}/status`);
  await chooseOption('Approved');
  await fillField('Approved through', '6/30/27');
  app.clock.setNow('2027-01-12T15:00:00Z');
  act(() => app.appLifecycle.setState('active'));
  await screen.findByText('Expired');
  expect(screen.getByLabelText('Approved through')).toHaveDisplayValue('6/30/27');
});

test('undo closes a changed status form without a prompt', async () => {
  const { app, requestId } = await createRequestApp();
  await addDenial(app.database, requestId);
  await renderApp(app, `/request/${requestId}`);
  await pressButton('More actions');
  await pressButton('Change status');
  await chooseOption('Approved');
  await pressButton('Undo last change');
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: 'Edit request' })).toBeVisible();
});
