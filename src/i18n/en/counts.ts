import type { RecordType } from '@/domain/record';

/** The name of each record type inside a sentence. */
export const RECORD_NOUNS: Record<RecordType, string> = {
  treatment: 'treatment',
  request: 'request',
  denial: 'denial',
  case: 'case',
  communication: 'communication',
  reference: 'reference number',
  attachment: 'attachment',
};

/** "1 file", "1,200 files". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
