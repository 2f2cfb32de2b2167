import { addRequest, addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { listPatientNames, listTreatments } from './treatments';

test('lists treatments alphabetically with their request counts', async () => {
  const database = await createTestDatabase();
  await addRequest(database, await addTreatment(database, { name: 'Lumbar MRI' }));
  await addTreatment(database, { name: 'adalimumab' });
  expect(await database.read(listTreatments)).toMatchObject([
    { name: 'adalimumab', requestCount: 0 },
    { name: 'Lumbar MRI', requestCount: 1 },
  ]);
});

test('patient names that differ only in case are one person', async () => {
  const database = await createTestDatabase();
  await addTreatment(database, { patientName: 'Mom' });
  await addTreatment(database, { patientName: 'mom ' });
  expect(await database.read(listPatientNames)).toEqual(['Mom']);
});
