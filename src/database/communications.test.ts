import { CapReachedError, FREE_CAPS } from '@/domain/caps';
import { type CommunicationFields, communicationSchema } from '@/domain/communication';

import { addCommunication, addReference, addRequest, addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import {
  createCommunication,
  getCallContext,
  listCommunications,
  setFollowUpCompleted,
  updateCommunication,
} from './communications';
import { listOpenDeadlines } from './openDeadlines';
import { getRecord } from './records';
import { listReferences } from './references';

const REFERENCE = { label: 'Call reference', value: 'C-55120' };

async function setUp({ isPro = true } = {}) {
  const database = await createTestDatabase({ isPro: async () => isPro });
  const treatmentId = await addTreatment(database);
  const requestId = await addRequest(database, treatmentId);
  const buildFields = (overrides: Partial<CommunicationFields> = {}) =>
    communicationSchema.parse({
      treatmentId,
      requestId,
      occurredAt: '2027-01-08T16:30:00.000Z',
      channel: 'phone',
      party: 'Example Health',
      summary: 'Fax received.',
      ...overrides,
    });
  const listNumbers = (ownerId: string) =>
    database.read((session) => listReferences(session, { ownerType: 'communication', ownerId }));
  return { database, treatmentId, requestId, buildFields, listNumbers };
}

describe('createCommunication', () => {
  test('saves the reference number with the communication', async () => {
    const { database, buildFields, listNumbers } = await setUp();

    const id = await database.write((session) =>
      createCommunication(session, buildFields(), REFERENCE),
    );

    expect(await listNumbers(id)).toMatchObject([REFERENCE]);
  });

  test('saves without the reference number at the reference cap', async () => {
    const { database, requestId, buildFields, listNumbers } = await setUp({ isPro: false });
    for (let index = 0; index < FREE_CAPS.reference; index += 1) {
      await addReference(database, { ownerType: 'request', ownerId: requestId });
    }

    const id = await database.write((session) =>
      createCommunication(session, buildFields(), REFERENCE),
    );

    expect(await listNumbers(id)).toEqual([]);
  });

  test('rejects at the communication cap', async () => {
    const { database, treatmentId, buildFields } = await setUp({ isPro: false });
    for (let index = 0; index < FREE_CAPS.communication; index += 1) {
      await addCommunication(database, treatmentId);
    }

    const result = database.write((session) => createCommunication(session, buildFields()));

    await expect(result).rejects.toThrow(CapReachedError);
  });

  test('takes the treatment from the request', async () => {
    const { database, treatmentId, buildFields } = await setUp();
    const otherTreatmentId = await addTreatment(database, { name: 'Lumbar MRI' });

    const id = await database.write((session) =>
      createCommunication(session, buildFields({ treatmentId: otherTreatmentId })),
    );

    const saved = await database.read((session) => getRecord(session, 'communication', id));
    expect(saved.treatmentId).toBe(treatmentId);
  });

  test('rejects a date more than 10 years ahead', async () => {
    const { database, buildFields } = await setUp();
    const fields = buildFields({ occurredAt: '2037-01-12T15:00:00.000Z' });

    const result = database.write((session) => createCommunication(session, fields));

    await expect(result).rejects.toMatchObject({ problem: { code: 'date_too_far_ahead' } });
  });
});

describe('a follow-up that was marked done', () => {
  async function setUpCompletedFollowUp() {
    const { database, buildFields } = await setUp();
    const fields = buildFields({ followUpOn: '2027-01-18' });
    const id = await database.write((session) => createCommunication(session, fields));
    await database.write((session) => setFollowUpCompleted(session, id, true));
    return { database, id, fields };
  }

  test('is not an open deadline', async () => {
    const { database } = await setUpCompletedFollowUp();

    expect(await database.read(listOpenDeadlines)).toEqual([]);
  });

  test('can be reopened', async () => {
    const { database, id } = await setUpCompletedFollowUp();

    await database.write((session) => setFollowUpCompleted(session, id, false));

    expect(await database.read(listOpenDeadlines)).toMatchObject([{ kind: 'follow_up' }]);
  });

  test('stays done when the summary is edited', async () => {
    const { database, id, fields } = await setUpCompletedFollowUp();

    await database.write((session) =>
      updateCommunication(session, id, { ...fields, summary: 'Edited.' }),
    );

    expect(await database.read(listOpenDeadlines)).toEqual([]);
  });

  test('reopens when its date changes', async () => {
    const { database, id, fields } = await setUpCompletedFollowUp();

    await database.write((session) =>
      updateCommunication(session, id, { ...fields, followUpOn: '2027-01-25' }),
    );

    expect(await database.read(listOpenDeadlines)).toMatchObject([{ dueOn: '2027-01-25' }]);
  });
});

test('a request lists only its own communications', async () => {
  const { database, treatmentId, requestId } = await setUp();
  const id = await addCommunication(database, treatmentId, { requestId });
  await addCommunication(database, treatmentId);

  const listed = await database.read((session) =>
    listCommunications(session, { treatmentId, requestId }),
  );

  expect(listed).toMatchObject([{ id }]);
});

test('the last call is the latest communication by phone', async () => {
  const { database, treatmentId, requestId } = await setUp();
  const addEntry = (occurredAt: string, channel: 'phone' | 'fax') =>
    addCommunication(database, treatmentId, { requestId, occurredAt, channel });
  const expectedId = await addEntry('2027-01-06T15:00:00.000Z', 'phone');
  await addEntry('2027-01-04T15:00:00.000Z', 'phone');
  await addEntry('2027-01-08T15:00:00.000Z', 'fax');

  const { lastCall } = await database.read((session) => getCallContext(session, requestId));

  expect(lastCall?.id).toBe(expectedId);
});
