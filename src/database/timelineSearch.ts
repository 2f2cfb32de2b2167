import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { RecordType } from '@/domain/record';
import { normalizeSearchText, parseSearchTerms, type SearchTerm } from '@/domain/searchText';
import { strings } from '@/i18n';

import type { Session } from './database';
import { RECORD_TABLES } from './hierarchy';
import { SEARCHED_FIELDS } from './searchText';
import type { TimelineSource } from './timelineSources';

/** A term, with what it matches of the text that an event shows but its record does not store. */
export interface ResolvedTerm extends SearchTerm {
  treatmentIds: string[];
  titleKeys: string[];
  denialReasons: string[];
}

function listMatchingKeys(labels: [key: string, label: string][], term: SearchTerm): string[] {
  return labels.filter(([, label]) => label.includes(term.text)).map(([key]) => key);
}

function normalizeLabels(labels: Record<string, string>): [string, string][] {
  return Object.entries(labels).map(([key, label]) => [key, normalizeSearchText(label)]);
}

const FREQUENCY_SAMPLE_SIZE = 50;
const TITLE_LABELS = normalizeLabels(strings.timeline.eventTitles);
const DENIAL_REASON_LABELS = normalizeLabels(strings.labels.denialReason);

/**
 * SQLite tests the terms in order and stops at the first that a record lacks. With the rarest term
 * first, it scans most text once. The frequencies are estimated from the latest communications.
 */
async function sortRarestFirst(session: Session, terms: SearchTerm[]): Promise<SearchTerm[]> {
  if (terms.length < 2) return terms;
  const [matchCounts = []] = await session.connection.query(
    `SELECT ${terms.map(() => 'total(instr(search_text, ?) > 0)').join(', ')}
     FROM (SELECT search_text FROM communications ORDER BY occurred_at DESC LIMIT ?)`,
    [...terms.map(({ text }) => text), FREQUENCY_SAMPLE_SIZE],
  );
  const getMatchCount = (term: SearchTerm) => Number(matchCounts[terms.indexOf(term)]);
  return [...terms].sort((first, second) => getMatchCount(first) - getMatchCount(second));
}

export async function resolveSearchTerms(session: Session, query: string): Promise<ResolvedTerm[]> {
  const terms = await sortRarestFirst(session, parseSearchTerms(query));
  if (terms.length === 0) return [];

  const rows = await session.connection.query(
    `SELECT id, name || ' ' || coalesce(patient_name, '') FROM treatments WHERE deleted_at IS NULL`,
  );
  const treatmentLabels = normalizeLabels(Object.fromEntries(rows));
  return terms.map((term) => ({
    ...term,
    treatmentIds: listMatchingKeys(treatmentLabels, term),
    titleKeys: listMatchingKeys(TITLE_LABELS, term),
    denialReasons: listMatchingKeys(DENIAL_REASON_LABELS, term),
  }));
}

/** GLOB scans text faster than `instr`, and unlike LIKE it has no use for `%` and `_`. */
function createContainsCondition(alias: string, text: string): SQL {
  const pattern = `*${text.replace(/[*?[]/g, '[$&]')}*`;
  return sql`${sql.raw(alias)}.search_text GLOB ${pattern}`;
}

export function createReferenceCondition({ text, identifier }: SearchTerm): SQL {
  const conditions = [...new Set([text, identifier])].map((variant) =>
    createContainsCondition('reference', variant),
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

export function createAttachmentCondition({ text }: SearchTerm): SQL {
  return createContainsCondition('attachment', text);
}

function listTermConditions({ columns, searchedRecordType }: TimelineSource, term: ResolvedTerm) {
  const conditions: SQL[] = [];
  const labelMatches = [
    [columns.treatmentId, term.treatmentIds],
    [columns.titleKey, term.titleKeys],
    [columns.denialReason, term.denialReasons],
  ] as const;
  for (const [column, keys] of labelMatches) {
    if (!column || keys.length === 0) continue;
    // The unary plus keeps the query on the index that orders the events.
    conditions.push(
      sql`+(${sql.raw(column)}) IN (SELECT value FROM json_each(${JSON.stringify(keys)}))`,
    );
  }

  if (searchedRecordType === 'request' && term.identifier !== term.text) {
    // `search_text` also holds the member ID without its punctuation.
    conditions.push(createContainsCondition('record', term.identifier));
  }
  if (searchedRecordType) {
    conditions.push(sql`${createContainsCondition('record', term.text)}
      OR +record.id IN (
        SELECT owner_id FROM reference_numbers reference
        WHERE reference.deleted_at IS NULL AND ${createReferenceCondition(term)})
      OR EXISTS (
        SELECT 1 FROM attachments attachment
        WHERE attachment.owner_id = record.id AND attachment.deleted_at IS NULL
          AND ${createAttachmentCondition(term)})`);
  }
  return conditions;
}

/**
 * Returns one condition for each term. A term may be in the event's title, its treatment's name,
 * its record, or one of the record's reference numbers or attachments.
 */
export function listSearchConditions(source: TimelineSource, terms: ResolvedTerm[]): SQL[] {
  return terms.map((term) => {
    const conditions = listTermConditions(source, term);
    return conditions.length > 0 ? sql`(${sql.join(conditions, sql` OR `)})` : sql`FALSE`;
  });
}

/** Returns SQL for a JSON array of the searched fields of `record`, as the user typed them. */
export function getSearchedFieldsSql(recordType: RecordType): string {
  const columns: Record<string, Column> = getTableColumns(RECORD_TABLES[recordType]);
  const columnNames = SEARCHED_FIELDS[recordType].map((field) => `record.${columns[field]?.name}`);
  return `json_array(${columnNames.join(', ')})`;
}
