import { extractTextFromImage } from 'expo-text-extractor';

import type { TextRecognizer } from '@/services/textRecognizer';

/** Uses Apple Vision, because iOS cannot block the usage reports of ML Kit. */
export function createTextRecognizer(): TextRecognizer {
  return {
    async recognize(imageUri) {
      // The library strips the scheme without percent-decoding the path.
      const lines = await extractTextFromImage(decodeURI(imageUri));
      return lines.join('\n');
    },
  };
}
