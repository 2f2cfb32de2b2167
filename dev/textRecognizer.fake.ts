import type { TextRecognizer } from '@/services/textRecognizer';

import { createModeControl, type ModeControl } from './modeControl';
import { getSampleLetterPage, SAMPLE_LETTERHEAD } from './sampleLetter';

type FakeTextRecognizer = TextRecognizer & ModeControl<'succeed' | 'fail'>;

/** Ignores the image, and resolves the next page of the sample letter at each call. */
export function createFakeTextRecognizer(): FakeTextRecognizer {
  const modeControl = createModeControl(['succeed', 'fail']);
  let callCount = 0;

  return {
    ...modeControl,
    async recognize(imageUri) {
      if (modeControl.getMode() === 'fail')
        throw new Error(`Text recognition failed for imageUri "${imageUri}"`);
      const page = getSampleLetterPage(callCount++);
      return [...SAMPLE_LETTERHEAD, page.heading, ...page.paragraphs].join('\n');
    },
  };
}
