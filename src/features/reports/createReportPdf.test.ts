import { randomUUID } from 'node:crypto';

import { deleteRecord } from '@/database/deletionBatch';
import type { AttachmentFields } from '@/domain/attachment';
import { ALL_DATES, type EvidenceSelection, getYearPeriod } from '@/domain/report';

import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createFakeImageEditor } from '../../../dev/imageEditor.fake';
import { createFakePdfPrinter } from '../../../dev/pdfPrinter.fake';
import { addReportRecords, type ReportRecordIds } from '../../../test/addReportRecords';
import { addAttachment, addCommunication } from '../../../test/builders';
import { createPdfBytes } from '../../../test/createPdfBytes';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { getHtmlText } from '../../../test/getHtmlText';
import { createReportPdf } from './createReportPdf';
import { getDefaultEvidenceSelection, loadEvidenceSource } from './evidence/loadEvidenceSource';
import { MAX_PACKET_BYTES, PacketTooLargeError } from './evidence/packetSize';

const HISTORY = {
  kind: 'authorization_history',
  period: ALL_DATES,
  scope: { type: 'everyone' },
} as const;

async function createDependencies() {
  const fileStore = createFakeFileStore();
  return {
    database: await createTestDatabase(),
    fileStore,
    imageEditor: createFakeImageEditor(fileStore),
    pdfPrinter: createFakePdfPrinter(fileStore),
  };
}

let dependencies: Awaited<ReturnType<typeof createDependencies>>;
let ids: ReportRecordIds;

beforeEach(async () => {
  dependencies = await createDependencies();
  ids = await addReportRecords(dependencies.database);
});

async function attach(content: Uint8Array | null, overrides: Partial<AttachmentFields> = {}) {
  const { database, fileStore } = dependencies;
  const localPath = randomUUID();
  if (content) await fileStore.write(fileStore.getStoredUri(localPath), content);
  return addAttachment(
    database,
    { ownerType: 'request', ownerId: ids.renewalId },
    { localPath, ...overrides },
  );
}

async function selectEvidence(overrides: Partial<EvidenceSelection> = {}) {
  const source = await dependencies.database.read((session) =>
    loadEvidenceSource(session, ids.renewalId),
  );
  return { ...getDefaultEvidenceSelection(source), ...overrides };
}

/** The fake printer makes one page of the cover and the sections, so exhibits start on page 2. */
async function createPacket(overrides?: Partial<EvidenceSelection>) {
  const report = await createReportPdf(dependencies, await selectEvidence(overrides));
  const html = dependencies.pdfPrinter.printedHtml.findLast((page) => page.includes('<h1>'));
  return { ...report, html, text: getHtmlText(html) };
}

describe('appeal evidence', () => {
  test('has the patient, plan, member ID and reference numbers on the cover', async () => {
    expect((await createPacket()).text).toContain(
      'Patient Ana Ruiz Insurer example health Member ID XH 4410 Authorization number PA-77',
    );
  });

  test('lists the chronology oldest first, with the trials of the whole treatment', async () => {
    expect((await createPacket()).text).toContain(
      [
        'Jan 5, 2026 Step therapy trial started (Methotrexate)',
        'Mar 30, 2026 Step therapy trial ended (Methotrexate)',
        'Jun 20, 2026 Request submitted',
        'Jun 24, 2026 Request denied (Step therapy required)',
        'Jun 25, 2026 Phone: Example Health (Dana)',
        'Jul 1, 2026 Appeal (first level) filed',
        'Jul 2, 2026 Fax: EXAMPLE HEALTH',
        'Jul 15, 2026 Appeal (first level) won',
        'Jul 15, 2026 Request approved',
        'Dec 12, 2026 Step therapy trial started (Sulfasalazine)',
      ].join(' '),
    );
  });

  test('keeps the spaces and line breaks of the denial wording', async () => {
    expect((await createPacket()).html).toContain(
      '<div class="verbatim">  No trial of\na preferred drug.</div>',
    );
  });

  test('leaves out private notes by default', async () => {
    expect((await createPacket()).text).not.toContain('A private remark');
  });

  test('has the private notes when they are switched on', async () => {
    expect((await createPacket({ includesNotes: true })).text).toContain('A private remark');
  });

  test('leaves an unselected call out of the log and the chronology', async () => {
    expect((await createPacket({ communicationIds: [ids.faxId] })).text).not.toMatch(
      /Dana|C-1|Asked for the criteria/,
    );
  });

  test('does not preselect a call that names no request', async () => {
    await addCommunication(dependencies.database, ids.adalimumabId);

    expect((await selectEvidence()).communicationIds).toEqual([ids.callId, ids.faxId]);
  });

  test('cites an exhibit beside the event that it documents', async () => {
    await attach(await createPdfBytes(), { ownerType: 'denial', ownerId: ids.denialId });

    expect((await createPacket()).text).toContain(
      'Request denied (Step therapy required) Exhibit 1',
    );
  });

  test('leaves out an unselected attachment', async () => {
    await attach(await createPdfBytes());

    expect((await createPacket({ attachmentIds: [] })).pageCount).toBe(1);
  });

  test('leaves out an attachment that was deleted after it was selected', async () => {
    const id = await attach(await createPdfBytes());
    await dependencies.database.write((session) => deleteRecord(session, 'attachment', id));

    expect((await createPacket({ attachmentIds: [id] })).text).not.toContain('Denial letter');
  });

  test('includes a PDF that only restricts editing', async () => {
    await attach(await createPdfBytes({ pageCount: 2, userPassword: '' }));

    expect((await createPacket()).pageCount).toBe(3);
  });

  test.each([
    ['a record without a file', 'missing', () => attach(null, { localPath: null })],
    ['a lost file', 'missing', () => attach(null)],
    [
      'a protected PDF',
      'unreadable',
      async () => attach(await createPdfBytes({ userPassword: 'secret' })),
    ],
    ['a truncated PDF', 'unreadable', async () => attach((await createPdfBytes()).slice(0, 60))],
    ['a damaged image', 'unreadable', () => attach(new Uint8Array(9), { mimeType: 'image/jpeg' })],
  ])(
    'reports %s as %s and numbers the next file first',
    async (_description, reason, attachBadFile) => {
      await attachBadFile();
      await attach(await createPdfBytes({ pageCount: 2 }), { fileName: 'Labs.pdf' });

      expect(await createPacket()).toMatchObject({
        omitted: [{ reason }],
        text: expect.stringMatching(
          /1 Labs.pdf 2 pages Request 2–3 — Denial letter.pdf .* Not included$/,
        ),
      });
    },
  );

  test('refuses exhibits over the size limit', async () => {
    await attach(await createPdfBytes(), { bytes: MAX_PACKET_BYTES / 2 });
    await attach(await createPdfBytes(), { bytes: MAX_PACKET_BYTES / 2 + 1 });

    await expect(createPacket()).rejects.toThrow(PacketTooLargeError);
  });
});

describe('temporary files', () => {
  test('keeps only the report, under a name without the patient', async () => {
    await attach(await createPdfBytes());

    await createPacket();

    expect(dependencies.fileStore.listCached()).toEqual([
      expect.stringMatching(/\/Appeal-evidence-2027-01-11\.pdf$/),
    ]);
  });

  test('prints nothing for an empty selection', async () => {
    await createReportPdf(dependencies, { ...HISTORY, period: getYearPeriod('2020') });

    expect(dependencies.pdfPrinter.printedHtml).toEqual([]);
  });

  test('leaves none when the disk fills up before the last write', async () => {
    const creation = createReportPdf(dependencies, HISTORY, {
      onStep: (step) => step.name === 'numbering' && dependencies.fileStore.setMode('full'),
    });

    await expect(creation).rejects.toThrow();
    expect(dependencies.fileStore.listCached()).toEqual([]);
  });

  test('leaves none when the work is cancelled', async () => {
    const controller = new AbortController();

    const creation = createReportPdf(dependencies, HISTORY, {
      signal: controller.signal,
      onStep: () => controller.abort(),
    });

    await expect(creation).rejects.toThrow('aborted');
    expect(dependencies.fileStore.listCached()).toEqual([]);
  });
});
