import { PDFDocument } from '@cantoo/pdf-lib';

import type { Dependencies } from '@/database/dependencies';
import { updateRecord } from '@/database/records';

import { SAMPLE_LETTERHEAD } from '../sampleLetter';
import { DENIAL_LETTER_PAGES } from './addAdalimumabRecords';
import { SAMPLE_IDS } from './sampleIds';

async function createDenialLetter(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (const { heading, paragraphs } of DENIAL_LETTER_PAGES) {
    const page = document.addPage([612, 792]);
    page.drawText(SAMPLE_LETTERHEAD.join('\n'), { x: 72, y: 720, size: 11, lineHeight: 15 });
    page.drawText(heading, { x: 72, y: 650, size: 18 });
    const layout = { x: 72, y: 610, size: 12, lineHeight: 17, maxWidth: 468 };
    page.drawText(paragraphs.join('\n\n'), layout);
  }
  return document.save({ objectsPerTick: Infinity });
}

/** Stores the file of the sample denial letter, which `loadSampleRecords` leaves missing. */
export async function loadSampleFiles({
  database,
  fileStore,
}: Pick<Dependencies, 'database' | 'fileStore'>): Promise<void> {
  const content = await createDenialLetter();
  const id = SAMPLE_IDS.denialLetter;
  const localPath = `${id}.pdf`;
  await fileStore.write(fileStore.getStoredUri(localPath), content);
  await database.write((session) =>
    updateRecord(session, 'attachment', id, { localPath, bytes: content.length }),
  );
}
