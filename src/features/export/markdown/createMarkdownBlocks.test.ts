import MarkdownIt from 'markdown-it';

import type { Database } from '@/database/database';
import { deleteRecord } from '@/database/deletionBatch';
import { undoLastStatusChange } from '@/database/requestStatus';
import { CancelledError } from '@/features/archive/progress';

import { addRecordTree } from '../../../../test/addRecordTree';
import {
  addCommunication,
  addDenial,
  addReference,
  addRequest,
  addTreatment,
} from '../../../../test/builders';
import { createRequestFixture } from '../../../../test/createRequestFixture';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { createMarkdownBlocks } from './createMarkdownBlocks';
import { joinBlocks } from './markdownBlocks';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function exportMarkdown(treatmentId?: string): Promise<string> {
  return joinBlocks(await database.read((session) => createMarkdownBlocks(session, treatmentId)));
}

const renderHtml = (markdown: string) => new MarkdownIt({ html: true }).render(markdown);

test('has a heading per treatment and a subheading per request', async () => {
  await addTreatment(database, { name: 'Wheelchair' });
  await addRecordTree(database);

  expect((await exportMarkdown()).match(/^#.*/gm)).toEqual([
    '# Adalimumab',
    '## Request to Example Health, submitted Nov 3, 2026',
    '# Wheelchair',
  ]);
});

test('orders treatments without regard to case and accents', async () => {
  for (const name of ['Zoloft', 'Épidurale', 'adalimumab']) await addTreatment(database, { name });

  expect((await exportMarkdown()).match(/^#.*/gm)).toEqual([
    '# adalimumab',
    '# Épidurale',
    '# Zoloft',
  ]);
});

test('stops when its signal aborts', async () => {
  await addTreatment(database);
  const options = { signal: AbortSignal.abort() };

  const result = database.read((session) => createMarkdownBlocks(session, undefined, options));

  await expect(result).rejects.toThrow(CancelledError);
});

test('omits an undone status change', async () => {
  const fixture = await createRequestFixture();
  database = fixture.database;
  await fixture.changeStatus({ status: 'withdrawn' });
  await database.write((session) => undoLastStatusChange(session, fixture.requestId));

  expect(await exportMarkdown()).not.toContain('Withdrawn');
});

test('lists the events of a request as dated bullets, oldest first', async () => {
  await addRecordTree(database);

  expect((await exportMarkdown()).match(/^- .*\S/gm)).toEqual([
    '- **Jan 11, 2027** · Treatment added',
    '- **Nov 3, 2026** · Request submitted',
    '- **Nov 12, 2026** · Denied: Step therapy required',
    '- **Jan 8, 2027** · Call with Example Health',
    '- **Jan 11, 2027** · Appeal added',
  ]);
});

test('covers only the chosen treatment', async () => {
  await addRecordTree(database);
  const treatmentId = await addTreatment(database, { name: 'Wheelchair' });

  expect((await exportMarkdown(treatmentId)).match(/^#.*/gm)).toEqual(['# Wheelchair']);
});

test('includes reference numbers', async () => {
  await addRecordTree(database);

  expect(await exportMarkdown()).toContain('Authorization number: PA-2026-0048291');
});

test('quotes the denial wording with its line breaks', async () => {
  const requestId = await addRequest(database, await addTreatment(database));
  await addDenial(database, requestId, { originalWording: '1. Dose ≥ 40 mg\n* see <policy>' });

  expect(renderHtml(await exportMarkdown())).toContain(
    '<blockquote>\n<p>1. Dose ≥ 40 mg<br>\n* see &lt;policy&gt;</p>',
  );
});

test('dates a communication without a request in the local time zone', async () => {
  await addCommunication(database, await addTreatment(database), {
    occurredAt: '2027-01-09T02:00:00Z',
  });

  expect(await exportMarkdown()).toMatch(/\*\*Jan 8, 2027\*\* · Call.*\n {2}Time: 9:00 PM/);
});

test('leaves out deleted records', async () => {
  const { denial } = await addRecordTree(database);
  await database.write((session) => deleteRecord(session, 'denial', denial));

  expect(await exportMarkdown()).not.toMatch(/Step therapy required|Denial letter/);
});

test('user text creates no heading, link, image or HTML', async () => {
  const text = '![a](b) [c](d) <img src=e>\n\n# f\n===';
  const treatmentId = await addTreatment(database, { name: text, notes: text });
  const ownerId = await addRequest(database, treatmentId, { insurer: text, notes: text });
  await addReference(database, { ownerType: 'request', ownerId }, { label: '# g', value: text });
  await addCommunication(database, treatmentId, { party: text, summary: text });

  const tags = renderHtml(await exportMarkdown()).match(/<(h\d|a|img)\b/g);

  expect(tags).toEqual(['<h1', '<h2']);
});
