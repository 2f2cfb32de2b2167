import { Mutex } from 'async-mutex';

import { listRecognitionJobs, saveRecognizedText } from '@/database/attachmentRecognition';
import type { Dependencies } from '@/database/dependencies';

import { removeStoredFiles } from './runWithFileCleanup';

type RecognitionDependencies = Pick<Dependencies, 'database' | 'fileStore' | 'textRecognizer'>;

// Overlapping runs would read the same images, and one would remove them under the other.
const recognitionMutex = new Mutex();

async function recognizeImages(
  { fileStore, textRecognizer }: RecognitionDependencies,
  imagePaths: string[],
): Promise<string> {
  const pageTexts: string[] = [];
  for (const imagePath of imagePaths) {
    // A page that cannot be read adds no text, and the other pages stay searchable.
    pageTexts.push(
      await textRecognizer.recognize(fileStore.getStoredUri(imagePath)).catch(() => ''),
    );
  }
  return pageTexts.join('\n').replaceAll('\0', '').trim();
}

/** Fills the search text of scans and images. A job that is interrupted stays pending. */
export function recognizePendingText(dependencies: RecognitionDependencies): Promise<void> {
  const { database, fileStore } = dependencies;
  return recognitionMutex.runExclusive(async () => {
    for (const { attachmentId, imagePaths } of await database.read(listRecognitionJobs)) {
      const text = await recognizeImages(dependencies, imagePaths);
      const releasedPaths = await database.write((session) =>
        saveRecognizedText(session, attachmentId, text),
      );
      await removeStoredFiles(fileStore, releasedPaths);
    }
  });
}
