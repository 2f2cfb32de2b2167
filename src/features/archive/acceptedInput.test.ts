import { listOpenDeadlines } from '@/database/openDeadlines';

import {
  ARCHIVE_IDS,
  createArchiveWithReminder,
  createMinimalArchive,
} from '../../../test/createMinimalArchive';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { createTransferFixture } from '../../../test/createTransferFixture';
import { importArchiveText } from './importArchiveText';

const archive = createMinimalArchive();
const indentedText = JSON.stringify(archive, null, '\t');

async function importAndExport(content: unknown) {
  const { importContent, readArchive } = await createTransferFixture();
  await importContent(typeof content === 'string' ? content : JSON.stringify(content));
  return readArchive();
}

test.each([
  ['a byte order mark', `\uFEFF${indentedText}`],
  ['CRLF line ends', indentedText.replaceAll('\n', '\r\n')],
  ['another key order', Object.fromEntries(Object.entries(archive).reverse())],
  ['unknown keys', { ...createMinimalArchive({ treatment: { color: 'red' } }), source: 'other' }],
  ['a file path', createMinimalArchive({ attachment: { localPath: '../onrecord.db' } })],
  [
    'a time with an offset',
    createMinimalArchive({ communication: { occurredAt: '2026-12-01T12:00:00-05:00' } }),
  ],
  [
    'a time with a space and an offset without a colon',
    createMinimalArchive({ communication: { occurredAt: '2026-12-01 12:00:00-0500' } }),
  ],
])('a file with %s gives the same records', async (_description, content) => {
  expect(await importAndExport(content)).toEqual(await importAndExport(archive));
});

test('a file without history has its open deadlines', async () => {
  const { database, importJson } = await createTransferFixture();

  await importJson(archive);

  expect(await database.read(listOpenDeadlines)).toMatchObject([
    { kind: 'appeal_deadline', dueOn: '2027-01-20', daysLeft: 9 },
  ]);
});

test('ignores the free caps', async () => {
  const database = await createTestDatabase({ isPro: async () => false });
  const secondTreatment = { ...archive.treatments[0], id: ARCHIVE_IDS.other };
  const text = JSON.stringify({ ...archive, treatments: [...archive.treatments, secondTreatment] });

  expect((await importArchiveText(database, text)).added.treatment).toBe(2);
});

test('removes null characters from text', async () => {
  const content = createMinimalArchive({ denial: { originalWording: ' a\u0000b ' } });

  expect((await importAndExport(content)).denials[0]?.originalWording).toBe(' ab ');
});

test('sets a link to an unknown record to null', async () => {
  const content = createMinimalArchive({ request: { previousRequestId: ARCHIVE_IDS.other } });

  expect((await importAndExport(content)).requests[0]?.previousRequestId).toBeNull();
});

test('skips and counts a deleted record and its children', async () => {
  const { importJson } = await createTransferFixture();

  const { counts } = await importJson(
    createMinimalArchive({ request: { deletedAt: '2027-01-01T00:00:00Z' } }),
  );

  expect(counts.added).toEqual({ treatment: 1 });
  expect(counts.skipped).toEqual({ request: 1, denial: 1, communication: 1, attachment: 1 });
});

test('infers the deadline of a reminder from its owner', async () => {
  const { reminders } = await importAndExport(createArchiveWithReminder());

  expect(reminders).toMatchObject([{ deadlineKind: 'appeal_deadline' }]);
});

test.each([
  [
    { status: 'denied' },
    { status: 'denied', changedOn: '2026-11-20', denialId: ARCHIVE_IDS.denial },
  ],
  [
    { status: 'pending', submittedOn: '2026-10-05' },
    { status: 'pending', changedOn: '2026-10-05' },
  ],
  [
    { status: 'approved', approvedFrom: '2026-12-01' },
    { status: 'approved', changedOn: '2026-12-01' },
  ],
  [
    { status: 'approved', approvedFrom: '2026-10-01' },
    { status: 'approved', changedOn: '2026-11-20' },
  ],
  [
    { status: 'expired', approvedFrom: '2026-12-01', approvedUntil: '2026-12-31' },
    { status: 'approved', changedOn: '2026-12-01' },
  ],
])('a request %j without history gets the status change %j', async (request, expectedChange) => {
  const { statusChanges } = await importAndExport(createMinimalArchive({ request }));

  expect(statusChanges).toMatchObject([expectedChange]);
});

test('a partial approval without history is linked to its partial denial', async () => {
  const content = createMinimalArchive({
    request: { status: 'partially_approved' },
    denial: { isPartial: true },
  });

  const { statusChanges } = await importAndExport(content);

  expect(statusChanges).toMatchObject([{ denialId: ARCHIVE_IDS.denial }]);
});

test('an approval that has ended is imported as expired', async () => {
  const request = { status: 'approved', approvedUntil: '2027-01-10' };

  const { requests } = await importAndExport(createMinimalArchive({ request }));

  expect(requests[0]?.status).toBe('expired');
});
