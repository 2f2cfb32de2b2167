import { screen, waitFor } from '@testing-library/react-native';

import { listCases } from '@/database/cases';
import type { CaseFields } from '@/domain/case';

import { addCase, addDenial, addRequest, addTreatment } from '../../../test/builders';
import {
  chooseOption,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

async function setUpDeniedRequest() {
  const app = await createTestApp();
  const requestId = await addRequest(app.database, await addTreatment(app.database));
  const denialId = await addDenial(app.database, requestId);
  const listSavedCases = () => app.database.read((session) => listCases(session, requestId));
  return { app, requestId, denialId, listSavedCases };
}

async function openAppeal(overrides: Partial<CaseFields>, subpath = '') {
  const fixture = await setUpDeniedRequest();
  const { app, requestId, denialId } = fixture;
  const id = await addCase(app.database, requestId, {
    denialId,
    level: 'internal_1',
    ...overrides,
  });
  await renderApp(app, `/case/${id}${subpath}`);
  return fixture;
}

test('a new appeal links to the latest denial', async () => {
  const { app, requestId, listSavedCases } = await setUpDeniedRequest();
  const denialId = await addDenial(app.database, requestId, { decidedOn: '2026-12-20' });
  await renderApp(app, `/case/new?requestId=${requestId}`);

  await pressButton('Save case');

  await screen.findByText('First-level appeal');
  expect(await listSavedCases()).toMatchObject([{ type: 'appeal', denialId }]);
});

test('a trial that ends before it starts shows an inline error', async () => {
  const { app, requestId } = await setUpDeniedRequest();
  await renderApp(app, `/case/new?requestId=${requestId}&type=step_therapy`);
  await fillField('Trial start', '6/1/26');
  await fillField('Trial end', '5/1/26');

  await pressButton('Save case');

  expect(await screen.findByText('Choose a date on or after Jun 1, 2026.')).toBeOnTheScreen();
});

test('an invalid trial date is shown even after the type has changed', async () => {
  const { app, requestId } = await setUpDeniedRequest();
  await renderApp(app, `/case/new?requestId=${requestId}&type=step_therapy`);
  await fillField('Trial start', '2/30/26');
  await chooseOption('Complaint');

  await pressButton('Save case');

  expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
});

describe('the due date', () => {
  test('is asked for again when the filed date is set', async () => {
    await openAppeal({ dueOn: '2027-01-20' }, '/edit');

    await fillField('Filed date', '1/11/27');

    expect(screen.getByLabelText('Answer due')).toHaveDisplayValue('');
  });

  test('returns to the file-by date when the filed date is removed', async () => {
    await openAppeal({ dueOn: '2027-01-20' }, '/edit');
    await fillField('Filed date', '1/11/27');

    await fillField('Filed date', '');

    expect(screen.getByLabelText('File by')).toHaveDisplayValue('Jan 20, 2027');
  });

  test('is kept when the filed date is retyped', async () => {
    await openAppeal({ filedOn: '2027-01-04', dueOn: '2027-02-03' }, '/edit');
    await fillField('Filed date', '');

    await fillField('Filed date', '1/5/27');

    expect(screen.getByLabelText('Answer due')).toHaveDisplayValue('Feb 3, 2027');
  });
});

test('a won appeal prompts to approve the request', async () => {
  await openAppeal({ filedOn: '2027-01-04' });
  await pressButton('Record outcome');
  await chooseOption('Won');

  await pressButton('Save case');

  expect(await screen.findByText('Set the request to approved?')).toBeOnTheScreen();
});

test('a lost appeal offers the next level', async () => {
  await openAppeal({ filedOn: '2027-01-04' });
  await pressButton('Record outcome');
  await chooseOption('Lost');
  await pressButton('Save case');
  await screen.findByText('Add the next level?');

  await pressButton('Add next level');

  expect(await screen.findByRole('radio', { name: 'Second level' })).toBeChecked();
});

test('a lost appeal offers the next level after the partial approval has expired', async () => {
  const { app, requestId } = await setUpDeniedRequest();
  const denial = { decidedOn: '2026-11-20', isPartial: true, approvedUntil: '2026-12-20' };
  const denialId = await addDenial(app.database, requestId, denial);
  const id = await addCase(app.database, requestId, { denialId, outcome: 'lost' });

  await renderApp(app, `/case/${id}`);

  expect(await screen.findByRole('button', { name: 'Add next level' })).toBeOnTheScreen();
});

test('the approval after a won appeal proposes the date of the outcome', async () => {
  await openAppeal({ outcome: 'won', decidedOn: '2026-12-15' });

  await pressButton('Set to approved');

  expect(await screen.findByLabelText('Decision date')).toHaveDisplayValue('Dec 15, 2026');
});

test('the menu deletes a case', async () => {
  const { listSavedCases } = await openAppeal({});
  await pressButton('More actions');

  await pressButton('Delete appeal');

  await waitFor(async () => expect(await listSavedCases()).toEqual([]));
});
