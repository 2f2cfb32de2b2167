import { addCase, addDenial } from '../../../test/builders';
import { createRequestFixture } from '../../../test/createRequestFixture';
import { listProgressSteps } from './listProgressSteps';

async function readSteps({ readDetail }: Awaited<ReturnType<typeof createRequestFixture>>) {
  return listProgressSteps(await readDetail(), '2026-12-20').map(
    ({ label, caption }) => `${label} ${caption}`,
  );
}

test('a submitted request awaits its decision', async () => {
  const fixture = await createRequestFixture({ decisionDueOn: '2026-11-18' });
  expect(await readSteps(fixture)).toEqual(['Submitted Nov 3', 'Decision Due Nov 18']);
});

test('a denied request shows that no appeal is filed', async () => {
  const fixture = await createRequestFixture();
  await addDenial(fixture.database, fixture.requestId);
  expect(await readSteps(fixture)).toEqual([
    'Submitted Nov 3',
    'Denied Nov 12',
    'Appeal Not filed',
  ]);
});

test('a lost appeal without a filed date shows the date of its decision', async () => {
  const fixture = await createRequestFixture();
  await addDenial(fixture.database, fixture.requestId);
  await addCase(fixture.database, fixture.requestId, { outcome: 'lost', decidedOn: '2026-12-10' });
  expect(await readSteps(fixture)).toEqual(['Submitted Nov 3', 'Denied Nov 12', 'Appeal Dec 10']);
});

test('a submission without a date does not show the day on which it was entered', async () => {
  const fixture = await createRequestFixture({ submittedOn: null });
  expect(await readSteps(fixture)).toEqual(['Submitted No date', 'Decision Not yet']);
});

test('a long history shows its latest steps in order', async () => {
  const fixture = await createRequestFixture();
  await addDenial(fixture.database, fixture.requestId);
  await addCase(fixture.database, fixture.requestId, { filedOn: '2026-11-20' });
  await fixture.changeStatus({ status: 'approved', approvedUntil: '2027-11-30' });
  expect(await readSteps(fixture)).toEqual([
    'Denied Nov 12',
    'Appeal Nov 20',
    'Approved Dec 1',
    'Ends Nov 30, 2027',
  ]);
});
