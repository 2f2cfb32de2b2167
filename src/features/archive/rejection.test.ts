import { MAX_ARCHIVE_BYTES } from '@/domain/archive';

import { ARCHIVE_IDS, createMinimalArchive } from '../../../test/createMinimalArchive';
import { createTransferFixture } from '../../../test/createTransferFixture';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { TransferError } from './TransferError';

const archive = createMinimalArchive();
const stringifyWith = (overrides: Parameters<typeof createMinimalArchive>[0]) =>
  JSON.stringify(createMinimalArchive(overrides));

const cases: [description: string, content: string | Uint8Array, message: RegExp][] = [
  ['an empty file', '', /is empty/],
  ['a truncated file', JSON.stringify(archive).slice(0, -20), /cut off or damaged/],
  ['a file truncated inside a character', Buffer.from('{"name": "Zoë').subarray(0, -1), /cut off/],
  ['plain text', 'Dear member,', /not an Onrecord archive/],
  ['a JSON array', '[1, 2]', /not an Onrecord archive/],
  ['other JSON', '{"name": "onrecord"}', /not an Onrecord archive/],
  ['text in another encoding', Buffer.from(JSON.stringify('Zoë'), 'latin1'), /UTF-8/],
  ['an unknown version', JSON.stringify({ ...archive, schemaVersion: 2 }), /schemaVersion 2/],
  ['a version as text', JSON.stringify({ ...archive, schemaVersion: '1' }), /the number 1/],
  ['no version', JSON.stringify({ ...archive, schemaVersion: undefined }), /no "schemaVersion"/],
  ['a wrong exportedAt', JSON.stringify({ ...archive, exportedAt: 'today' }), /"exportedAt"/],
  ['a collection that is no array', JSON.stringify({ ...archive, cases: {} }), /"cases".*list/],
  ['an element that is no object', JSON.stringify({ ...archive, cases: [null] }), /^Case 1/],
  [
    'an unknown enum value',
    stringifyWith({ request: { status: 'refused' } }),
    /^Request 1 \(id "a0.*02"\).*"status": "refused"\. Use one of: draft, /,
  ],
  [
    'an impossible date',
    stringifyWith({ denial: { decidedOn: '2026-02-30' } }),
    /^Denial 1.*"decidedOn": "2026-02-30".*like 2027-01-16/,
  ],
  [
    'a time without a zone',
    stringifyWith({ communication: { occurredAt: '2026-12-01T17:00:00' } }),
    /^Communication 1.*"occurredAt".*with its zone/,
  ],
  [
    'dates out of order',
    stringifyWith({ denial: { appealDeadline: '2026-11-19' } }),
    /^Denial 1.*"appealDeadline".*on or after Nov 20, 2026/,
  ],
  [
    'a date more than 10 years ahead',
    stringifyWith({ denial: { appealDeadline: '2207-01-20' } }),
    /^Denial 1.*"appealDeadline".*10 years/,
  ],
  [
    'an absent required field',
    stringifyWith({ treatment: { name: undefined } }),
    /^Treatment 1.* no value for "name"/,
  ],
  [
    'a duplicate id',
    JSON.stringify({ ...archive, denials: [...archive.denials, ...archive.denials] }),
    /^Denial 2.* same id as Denial 1/,
  ],
  [
    'a missing parent',
    stringifyWith({ denial: { requestId: ARCHIVE_IDS.other } }),
    /^Denial 1.* missing request: "requestId"/,
  ],
  [
    'a request that renews itself',
    stringifyWith({ request: { previousRequestId: ARCHIVE_IDS.request } }),
    /^Request 1.*"previousRequestId".*cannot be a renewal of itself/,
  ],
  [
    'an owner of another type',
    stringifyWith({ attachment: { ownerType: 'case' } }),
    /^Attachment 1.* missing case: "ownerId"/,
  ],
];

test.each(cases)('rejects %s with its cause, and changes nothing', async (_, content, message) => {
  const { database, importContent } = await createTransferFixture();
  const contentBefore = await dumpDatabase(database);

  const result = importContent(content);

  await expect(result).rejects.toThrow(TransferError);
  await expect(result).rejects.toThrow(message);
  expect(await dumpDatabase(database)).toEqual(contentBefore);
});

test('refuses a file over 50 MB without reading it', async () => {
  const { fileStore, importContent } = await createTransferFixture();
  const readLengths: number[] = [];
  fileStore.openReader = async () => ({
    size: MAX_ARCHIVE_BYTES + 1,
    async read(_offset, length) {
      readLengths.push(length);
      return new Uint8Array(length);
    },
    close: async () => undefined,
  });

  await expect(importContent('')).rejects.toThrow(/up to 50 MB/);
  expect(Math.max(...readLengths)).toBeLessThan(1024);
});

test('rejects an update whose date is out of order with a kept local date', async () => {
  const { importJson } = await createTransferFixture();
  await importJson(archive);
  const denial = {
    decidedOn: '2027-01-21',
    appealDeadline: undefined,
    updatedAt: '2027-01-10T00:00:00Z',
  };

  await expect(importJson(createMinimalArchive({ denial }))).rejects.toThrow(/"appealDeadline"/);
});
