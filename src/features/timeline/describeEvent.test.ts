import { listTimelinePage } from '@/database/timeline';
import { parseSearchTerms } from '@/domain/searchText';

import { loadSampleRecords } from '../../../dev/sampleRecords';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { describeEvent } from './describeEvent';
import type { TextSegment } from './searchMatches';

async function describeSampleEvents(searchText: string) {
  const database = await createTestDatabase();
  await database.write(loadSampleRecords);
  const { events } = await database.read((session) => listTimelinePage(session, { searchText }));
  return events.map((event) => describeEvent(event, parseSearchTerms(searchText)));
}

function joinSegments(segments: TextSegment[]): string {
  return segments.map(({ text }) => text).join('');
}

test('titles each kind of event', async () => {
  const titles = (await describeSampleEvents('')).map(({ title }) => joinSegments(title));
  expect(titles).toEqual(
    expect.arrayContaining([
      'Call with Example Health',
      'Approved through Jul 4',
      'Complaint filed',
      'Denied · Step therapy required',
      'Appeal won · Second level',
      'Approval expired',
    ]),
  );
});

test('adds a matching field that the row does not otherwise show', async () => {
  const [description] = await describeSampleEvents('liver');
  expect(description?.excerpts.map(joinSegments)).toEqual([
    'Stopped after 16 weeks because liver enzymes kept rising.',
  ]);
});

test('adds no line for a term that is in the subtitle', async () => {
  const descriptions = await describeSampleEvents('knee treatment added');
  expect(descriptions).toMatchObject([{ excerpts: [], attachment: null }]);
});

test('labels a reference number that matches', async () => {
  const [description] = await describeSampleEvents('c55120');
  expect(description?.reference).toEqual({
    label: [{ text: 'Call reference', isMatch: false }],
    value: [{ text: 'C-55120', isMatch: true }],
  });
});

test('quotes the recognized text of an attachment at the match', async () => {
  const [description] = await describeSampleEvents('ombudsman');
  expect(description?.attachment?.excerpt).toContainEqual({ text: 'ombudsman', isMatch: true });
});
