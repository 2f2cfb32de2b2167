import {
  addAttachment,
  addCase,
  addCommunication,
  addDenial,
  addReference,
  addRequest,
  addTreatment,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { Database } from './database';
import { deleteRecord } from './deletionBatch';
import { updateRecord } from './records';
import { listTimelinePage } from './timeline';

let database: Database;
let treatmentId: string;
let requestId: string;
let request: { ownerType: 'request'; ownerId: string };

beforeEach(async () => {
  database = await createTestDatabase();
  treatmentId = await addTreatment(database, { prescriber: 'Dr. Okafor' });
  requestId = await addRequest(database, treatmentId, { insurer: 'Northfield', notes: 'Urgent' });
  request = { ownerType: 'request', ownerId: requestId };
});

async function searchEvents(searchText: string) {
  return (await database.read((session) => listTimelinePage(session, { searchText }))).events;
}

async function searchIds(searchText: string) {
  return (await searchEvents(searchText)).map(({ id }) => id);
}

function addNote(summary: string) {
  return addCommunication(database, treatmentId, { summary });
}

describe('searched text', () => {
  test('covers the prescriber', async () => {
    expect(await searchIds('okafor')).toEqual([treatmentId]);
  });

  test.each(['northfield', 'urgent'])(
    'covers the insurer and the notes: %s',
    async (searchText) => {
      expect(await searchIds(searchText)).toEqual([requestId]);
    },
  );

  test('covers the wording of a denial', async () => {
    const denialId = await addDenial(database, requestId, { originalWording: 'Experimental use' });
    expect(await searchIds('experimental')).toEqual([denialId]);
  });

  test('covers the notes of a case, with one event for a decided case', async () => {
    const fields = { filedOn: '2026-11-20', decidedOn: '2026-12-01', notes: 'Courier' };
    const caseId = await addCase(database, requestId, { ...fields, outcome: 'won' });
    expect(await searchIds('courier')).toEqual([caseId]);
  });

  test('covers the titles of events', async () => {
    const denialId = await addDenial(database, requestId);
    expect(await searchIds('denied step therapy')).toEqual([denialId]);
  });

  test('finds every event of a treatment by its name', async () => {
    await addTreatment(database, { name: 'Knee MRI' });
    expect(await searchIds('adalimumab')).toEqual([treatmentId, requestId]);
  });

  test('follows an edit', async () => {
    await database.write((session) =>
      updateRecord(session, 'request', requestId, { notes: 'Routine' }),
    );
    expect([await searchIds('urgent'), await searchIds('routine')]).toEqual([[], [requestId]]);
  });
});

describe('words', () => {
  test.each([
    ['Spoke to RENÉE', 'renee'],
    ['Spoke to Renee', 'Renée'],
    ['Spoke to Łukasz', 'lukasz'],
    ["The prescriber's letter", 'prescriber’s'],
    ['Fax the letter', 'letter fax'],
    ['Spoke to Dr Okoro about it', '“Dr. Okoro”,'],
    ['Pays 80% of it', '80%'],
    ['Sent form_1696', 'm_1'],
    ['Option [b]* or c?', '[b]* c?'],
    ['Спросил про апелляцию', 'АПЕЛЛЯЦ'],
  ])('finds "%s" with "%s"', async (summary, searchText) => {
    const id = await addNote(summary);
    expect(await searchIds(searchText)).toEqual([id]);
  });

  test.each(['fax courier', 'f%x', 'f_x', 'f*x', 'f?x', '[a-z]ax', '%', "' OR 1=1 --"])(
    'does not find "Fax the letter" with "%s"',
    async (searchText) => {
      await addNote('Fax the letter');
      expect(await searchIds(searchText)).toEqual([]);
    },
  );

  test('takes them from the treatment, the record, its numbers and its files together', async () => {
    await addReference(database, request, { value: 'PA-2026-0048291' });
    await addAttachment(database, request, { recognizedText: 'Peer discussion' });
    expect(await searchIds('adalimumab urgent 0048 peer')).toEqual([requestId]);
  });

  test('lists every event for a query of spaces', async () => {
    expect(await searchIds('   ')).toEqual([treatmentId, requestId]);
  });

  test('accepts a pasted page of text', async () => {
    const page = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');
    expect(await searchIds(page)).toEqual([]);
  });
});

describe('reference numbers', () => {
  test.each(['pa 2026 0048', 'PA20260048291', 'pa.2026/0048', '#0048291', 'PA - 2026'])(
    'finds the owner of PA-2026-0048291 with "%s"',
    async (searchText) => {
      await addReference(database, request, { value: 'PA-2026-0048291' });
      expect(await searchIds(searchText)).toEqual([requestId]);
    },
  );

  test('ignores punctuation in a member ID too', async () => {
    const id = await addRequest(database, treatmentId, { memberId: 'XH 4410 2298' });
    expect(await searchIds('xh-4410-2298')).toEqual([id]);
  });

  test('does not ignore % in the query', async () => {
    await addReference(database, request, { value: 'PA-2026-0048291' });
    expect(await searchIds('2026%0048')).toEqual([]);
  });

  test('returns the number that matches, not the first', async () => {
    await addReference(database, request, { value: 'A-111' });
    await addReference(database, request, { value: 'B-222' });
    await addReference(database, request, { value: 'C-333' });
    expect(await searchEvents('b222')).toMatchObject([{ reference: { value: 'B-222' } }]);
  });

  test('ignores a deleted number', async () => {
    const id = await addReference(database, request, { value: 'A-111' });
    await database.write((session) => deleteRecord(session, 'reference', id));
    expect(await searchIds('a111')).toEqual([]);
  });
});

describe('attachments', () => {
  const attachment = { fileName: 'Notice.pdf', recognizedText: 'Ask the ombudsman' };

  test.each(['notice', 'ombudsman'])('returns the owner and the file for "%s"', async (text) => {
    const ownerId = await addDenial(database, requestId);
    await addAttachment(database, { ownerType: 'denial', ownerId }, attachment);
    expect(await searchEvents(text)).toMatchObject([{ id: ownerId, attachment }]);
  });

  test('ignores a deleted attachment', async () => {
    const id = await addAttachment(database, request, attachment);
    await database.write((session) => deleteRecord(session, 'attachment', id));
    expect(await searchIds('ombudsman')).toEqual([]);
  });
});
