// These tests print with Chromium and read the text back from the PDF.
import { randomUUID } from 'node:crypto';

import { degrees, PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';

import type { Database } from '@/database/database';
import { ALL_DATES, type ReportSelection } from '@/domain/report';
import { createReportPdf } from '@/features/reports/createReportPdf';
import {
  getDefaultEvidenceSelection,
  loadEvidenceSource,
} from '@/features/reports/evidence/loadEvidenceSource';

import { createFakeFileStore } from '../dev/fileStore.fake';
import { createFakeImageEditor } from '../dev/imageEditor.fake';
import { type ChromiumPdfPrinter, launchChromiumPdfPrinter } from '../dev/node/pdfPrinter';
import { addAttachment, addCommunication, addDenial, addRequest, addTreatment } from './builders';
import { createPdfBytes } from './createPdfBytes';
import { createTestDatabase } from './createTestDatabase';
import { readPdfPageTexts, readPdfTextItems } from './readPdfText';

jest.setTimeout(120_000);

const fileStore = createFakeFileStore();
const imageEditor = createFakeImageEditor(fileStore);
let pdfPrinter: ChromiumPdfPrinter;
let database: Database;
let treatmentId: string;
let requestId: string;

beforeAll(async () => {
  pdfPrinter = await launchChromiumPdfPrinter(fileStore);
});

afterAll(() => pdfPrinter.close());

beforeEach(async () => {
  database = await createTestDatabase();
  treatmentId = await addTreatment(database, { patientName: 'Ирина Ким' });
  requestId = await addRequest(database, treatmentId, { notes: '<script>alert(1)</script>' });
});

async function attachPdf(fileName: string, bytes: Uint8Array) {
  const localPath = randomUUID();
  await fileStore.write(fileStore.getStoredUri(localPath), bytes);
  await addAttachment(
    database,
    { ownerType: 'request', ownerId: requestId },
    { fileName, localPath },
  );
}

async function printReport(selection: ReportSelection): Promise<Uint8Array> {
  const report = await createReportPdf({ database, fileStore, imageEditor, pdfPrinter }, selection);
  if (!report) throw new Error(`The selection of kind "${selection.kind}" is empty`);
  return fileStore.readBytes(report.uri);
}

async function printPacket(): Promise<Uint8Array> {
  const source = await database.read((session) => loadEvidenceSource(session, requestId));
  return printReport({ ...getDefaultEvidenceSelection(source), includesNotes: true });
}

test('prints wording with non-Latin letters and symbols', async () => {
  const originalWording = 'Отказано: IgG ≥ 400 & age < 65, δόση 拒绝';
  await addDenial(database, requestId, { originalWording });

  expect(readPdfPageTexts(await printPacket()).join(' ')).toContain(originalWording);
});

test('prints every word of a 5,000-character summary', async () => {
  const words = Array.from({ length: 1000 }, (_, index) => `w${String(index).padStart(3, '0')}`);
  await addCommunication(database, treatmentId, { summary: `${words.join(' ')}.` });

  const bytes = await printReport({
    kind: 'communication_summary',
    period: ALL_DATES,
    scope: { type: 'everyone' },
  });

  expect(
    readPdfPageTexts(bytes)
      .join(' ')
      .match(/w\d{3}/g),
  ).toEqual(words);
});

test('prints a script tag in a note as text', async () => {
  expect(readPdfPageTexts(await printPacket()).join(' ')).toContain('<script>alert(1)</script>');
});

test('has the patient and "Page n of m" on every page', async () => {
  await attachPdf('Letter.pdf', await createPdfBytes({ pageCount: 2 }));

  expect(readPdfPageTexts(await printPacket())).toEqual(
    [1, 2, 3, 4].map((pageNumber) => expect.stringMatching(`Ирина Ким.*Page ${pageNumber} of 4`)),
  );
});

test('gives in the index the pages on which the exhibits are', async () => {
  await attachPdf('Letter.pdf', await createPdfBytes({ pageCount: 3 }));
  await attachPdf('Labs.pdf', await createPdfBytes({ pageCount: 1 }));

  const pages = readPdfPageTexts(await printPacket());

  expect(pages[1]).toMatch(/1 Letter.pdf 3 pages Request 3–5 2 Labs.pdf 1 page Request 6/);
  expect(pages.map((text) => /Exhibit (\d), sheet/.exec(text)?.[1] ?? null)).toEqual([
    null,
    null,
    '1',
    '1',
    '1',
    '2',
  ]);
});

test('shows cropped and rotated pages upright', async () => {
  const document = await PDFDocument.create();
  for (const angle of [0, 90, 180, 270, -90]) {
    const page = document.addPage([600, 700]);
    page.setCropBox(100, 150, 400, 300);
    page.setRotation(degrees(angle));
    // As a scanner does: the content is turned one way and the page the other.
    page.drawText('Upright', { x: 300, y: 300, rotate: degrees(angle) });
  }
  await attachPdf('Scan.pdf', await document.save());

  const items = readPdfTextItems(await printPacket()).flat();

  expect(
    items.filter(({ text }) => text.trim() === 'Upright').map(({ rotation }) => rotation),
  ).toEqual([0, 0, 0, 0, 0]);
});

test('keeps a blank page of an exhibit', async () => {
  const document = await PDFDocument.create();
  document.addPage();
  await attachPdf('Blank.pdf', await document.save());

  expect(readPdfPageTexts(await printPacket()).at(-1)).toContain('Exhibit 1, sheet 1 of 1');
});

describe('a filled form', () => {
  async function createForm() {
    const document = await PDFDocument.create();
    const field = document.getForm().createTextField('name');
    field.addToPage(document.addPage(), { x: 72, y: 600 });
    field.setText('Alice Example');
    return document;
  }

  test('shows values that have an appearance', async () => {
    await attachPdf('Form.pdf', await (await createForm()).save());

    expect(readPdfPageTexts(await printPacket()).at(-1)).toContain('Alice Example');
  });

  test('shows values that the file leaves to the viewer to draw', async () => {
    const document = await createForm();
    document.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
    await attachPdf('Form.pdf', await document.save({ updateFieldAppearances: false }));

    expect(readPdfPageTexts(await printPacket()).at(-1)).toContain('Alice Example');
  });
});
