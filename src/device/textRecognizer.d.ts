import type { TextRecognizer } from '@/services/textRecognizer';

/** Implemented by `textRecognizer.ios.ts` and `textRecognizer.android.ts`. */
export function createTextRecognizer(): TextRecognizer;
