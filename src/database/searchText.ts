import type { RecordType } from '@/domain/record';
import { normalizeIdentifier, normalizeSearchText } from '@/domain/searchText';

export const SEARCHED_FIELDS: Record<RecordType, readonly string[]> = {
  treatment: ['name', 'patientName', 'prescriber', 'notes'],
  request: ['insurer', 'memberId', 'notes'],
  denial: ['originalWording'],
  case: ['stepDrug', 'stepResult', 'deliveryMethod', 'notes'],
  communication: ['party', 'contactName', 'contactRole', 'summary'],
  reference: ['label', 'value'],
  attachment: ['fileName', 'recognizedText'],
};

const IDENTIFIER_FIELDS = new Set(['memberId', 'value']);

/** Returns the value of the `search_text` column for a record. */
export function createSearchText(recordType: RecordType, record: Record<string, unknown>): string {
  const lines: string[] = [];
  for (const field of SEARCHED_FIELDS[recordType]) {
    const value = record[field];
    if (typeof value !== 'string') continue;
    lines.push(normalizeSearchText(value));
    if (IDENTIFIER_FIELDS.has(field)) lines.push(normalizeIdentifier(value));
  }
  return lines.join('\n');
}
