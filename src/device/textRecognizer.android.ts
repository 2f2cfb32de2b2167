import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '@/services/textRecognizer';

export function createTextRecognizer(): TextRecognizer {
  return {
    async recognize(imageUri) {
      const { text } = await TextRecognition.recognize(imageUri);
      return text;
    },
  };
}
