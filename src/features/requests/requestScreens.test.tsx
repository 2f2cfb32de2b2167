import { act, screen, waitFor } from '@testing-library/react-native';

import { listOpenDeadlines } from '@/database/openDeadlines';
import { getRecord } from '@/database/records';
import type { RequestFormFields } from '@/domain/request';

import { addDenial, addRequest, addTreatment } from '../../../test/builders';
import {
  chooseOption,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

async function createRequestApp(overrides: Partial<RequestFormFields> = {}) {
  const app = await createTestApp({ isPro: true });
  const requestId = await addRequest(app.database, await addTreatment(app.database), overrides);
  const readRequest = () =>
    app.database.read((session) => getRecord(session, 'request', requestId));
  return { app, requestId, readRequest };
}

test('Change status offers only the allowed transitions', async () => {
  const { app, requestId } = await createRequestApp({ status: 'draft' });
  await renderApp(app, `/request/${requestId}/status`);
  await screen.findByRole('radio', { name: 'Submitted' });
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('an approval asks for its period and starts a deadline', async () => {
  const { app, requestId } = await createRequestApp();
  await renderApp(app, `/request/${requestId}`);
  await pressButton('Change status');
  await chooseOption('Approved');
  await fillField('Approved through', '2/28/27');
  await pressButton('Save status');
  expect(await screen.findByText(/48 days left/)).toBeVisible();
});

test('choosing Denied opens the denial form', async () => {
  const { app, requestId } = await createRequestApp();
  await renderApp(app, `/request/${requestId}/status`);
  await chooseOption('Denied');
  expect(await screen.findByRole('button', { name: 'Save denial' })).toBeVisible();
});

test('a request entered as denied continues to the denial form', async () => {
  const { app } = await createRequestApp();
  await renderApp(app, '/request/new');
  await chooseOption('Denied');
  await pressButton('Save request');
  await screen.findByRole('button', { name: 'Save denial' });
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Edit request' })).toBeVisible();
});

test('the last status change can be undone', async () => {
  const { app, requestId, readRequest } = await createRequestApp();
  await addDenial(app.database, requestId);
  await renderApp(app, `/request/${requestId}/status`);
  await pressButton('Undo last change');
  await pressButton('Undo');
  await waitFor(async () => expect((await readRequest()).status).toBe('submitted'));
});

test('deleting the denial that set the status offers to undo the change', async () => {
  const { app, requestId, readRequest } = await createRequestApp();
  await addDenial(app.database, requestId);
  await renderApp(app, `/request/${requestId}`);
  await pressButton('More denial actions');
  await pressButton('Delete denial');
  await pressButton('Undo the change');
  await waitFor(async () => expect((await readRequest()).status).toBe('submitted'));
});

test("I'm not appealing closes the appeal deadline, and can be reversed", async () => {
  const { app, requestId } = await createRequestApp();
  await addDenial(app.database, requestId, { appealDeadline: '2027-01-16' });
  await renderApp(app, `/request/${requestId}`);

  await pressButton('More denial actions');
  await pressButton(/I'm not appealing/);
  await screen.findByText('Not appealing');
  expect(await app.database.read(listOpenDeadlines)).toEqual([]);

  await pressButton('More denial actions');
  await pressButton('Reopen the appeal deadline');
  expect(await screen.findByText(/5 days left/)).toBeVisible();
});

test('a renewal copies the plan details and links to the request it renews', async () => {
  const { app, requestId } = await createRequestApp({
    status: 'approved',
    memberId: 'XH 4410 2298',
  });
  await renderApp(app, `/request/${requestId}`);
  await pressButton('Renew');
  await pressButton('Save renewal');
  expect(await screen.findByText('Renewal of')).toBeVisible();
  expect(await screen.findByText('XH 4410 2298')).toBeVisible();
});

test("choosing another patient's treatment replaces the prefilled member ID", async () => {
  const { app, readRequest } = await createRequestApp({ memberId: 'OWN-1' });
  await addRequest(
    app.database,
    await addTreatment(app.database, { name: 'Wheelchair', patientName: 'Mom' }),
    { memberId: 'MOM-2' },
  );
  await renderApp(app, `/request/new?treatmentId=${(await readRequest()).treatmentId}`);
  await screen.findByDisplayValue('OWN-1');
  await pressButton('Treatment, Adalimumab');
  await chooseOption('Wheelchair · Mom');
  expect(await screen.findByDisplayValue('MOM-2')).toBeVisible();
});

test('an approval expires when the app returns to the foreground', async () => {
  const { app, requestId } = await createRequestApp({
    status: 'approved',
    approvedUntil: '2027-01-11',
  });
  await renderApp(app, `/request/${requestId}`);
  await screen.findByText(/Due today/);
  app.clock.setNow('2027-01-12T15:00:00Z');
  act(() => app.appLifecycle.setState('active'));
  expect(await screen.findByText('Expired')).toBeVisible();
});

test('the countdown updates at midnight', async () => {
  const { app, requestId } = await createRequestApp({ decisionDueOn: '2027-01-13' });
  app.clock.setNow('2027-01-12T04:59:59.900Z');
  await renderApp(app, `/request/${requestId}`);
  await screen.findByText(/2 days left/);
  app.clock.advanceBy(100);
  expect(await screen.findByText(/1 day left/)).toBeVisible();
});

test('an unknown request id gets a friendly screen', async () => {
  await renderApp(await createTestApp(), '/request/unknown');
  expect(await screen.findByText('This record is not here')).toBeVisible();
});
