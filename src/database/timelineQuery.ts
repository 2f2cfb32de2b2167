import { type SQL, sql } from 'drizzle-orm';

import type { SearchTerm } from '@/domain/searchText';

import { getTypeRank } from './timelineOrder';
import {
  createAttachmentCondition,
  createReferenceCondition,
  getSearchedFieldsSql,
} from './timelineSearch';
import type { TimelineSource } from './timelineSources';

export interface TimelineQuery {
  sources: readonly TimelineSource[];
  listConditions(source: TimelineSource): SQL[];
  terms: readonly SearchTerm[];
  limit: number;
}

const UNION_ALL = sql` UNION ALL `;

function selectFromSource(source: TimelineSource, query: TimelineQuery): SQL {
  const { type, date, dayOffset, instant, columns, searchedRecordType } = source;
  const hasSearchedFields = searchedRecordType && query.terms.length > 0;
  const selection = `
    SELECT ${dayOffset ? `date(${date}, '+${dayOffset} days')` : (date ?? 'NULL')} AS date,
      ${instant} AS instant, ${getTypeRank(source)} AS type_rank, '${type}' AS type, record.id AS id,
      ${columns.titleKey} AS title_key, ${columns.treatmentId} AS treatment_id,
      ${columns.requestId ?? 'NULL'} AS request_id, ${columns.party ?? 'NULL'} AS party,
      ${columns.denialReason ?? 'NULL'} AS denial_reason, ${columns.body ?? 'NULL'} AS body,
      ${columns.caseLevel ?? 'NULL'} AS case_level,
      ${columns.approvedUntil ?? 'NULL'} AS approved_until,
      ${searchedRecordType ? 'record.id' : 'NULL'} AS owner_id,
      ${hasSearchedFields ? getSearchedFieldsSql(searchedRecordType) : 'NULL'} AS searched_fields
    FROM ${source.from} WHERE ${source.where}`;
  const ordering = `ORDER BY ${date ? `${date} DESC, ` : ''}${instant} DESC, record.id DESC`;
  const conditions = sql.join([sql.raw(selection), ...query.listConditions(source)], sql` AND `);
  return sql`SELECT * FROM (${conditions} ${sql.raw(`${ordering} LIMIT ${query.limit}`)})`;
}

function selectNewest(sources: TimelineSource[], query: TimelineQuery): SQL {
  const selections = sources.map((source) => selectFromSource(source, query));
  return sql`SELECT * FROM (SELECT * FROM (${sql.join(selections, UNION_ALL)})
    ORDER BY date DESC, instant DESC, type_rank DESC, id DESC LIMIT ${query.limit})`;
}

function countMatches(terms: readonly SearchTerm[], createCondition: (term: SearchTerm) => SQL) {
  return sql.join(
    terms.map((term) => sql`(${createCondition(term)})`),
    sql` + `,
  );
}

function selectReference(terms: readonly SearchTerm[]): SQL {
  const matchOrder =
    terms.length > 0 ? sql`${countMatches(terms, createReferenceCondition)} DESC, ` : undefined;
  return sql`SELECT json_object('label', label, 'value', value) FROM reference_numbers reference
    WHERE reference.owner_id = event.owner_id AND reference.deleted_at IS NULL
    ORDER BY ${matchOrder} reference.created_at, reference.id LIMIT 1`;
}

function selectAttachment(terms: readonly SearchTerm[]): SQL {
  if (terms.length === 0) return sql`NULL`;
  const matchCount = countMatches(terms, createAttachmentCondition);
  return sql`SELECT json_object('fileName', file_name, 'recognizedText', recognized_text)
    FROM attachments attachment
    WHERE attachment.owner_id = event.owner_id AND attachment.deleted_at IS NULL AND ${matchCount} > 0
    ORDER BY ${matchCount} DESC, attachment.created_at, attachment.id LIMIT 1`;
}

/**
 * Selects the `limit` newest events that have a calendar date, and the `limit` newest that have
 * only an instant. SQLite has no time zones, so the caller dates the latter and merges the two.
 * Every source reads at most `limit` matching rows, in the order of an index.
 */
export function buildTimelineQuery(query: TimelineQuery): SQL {
  const selections = [
    query.sources.filter(({ date }) => date),
    query.sources.filter(({ date }) => !date),
  ]
    .filter((sources) => sources.length > 0)
    .map((sources) => selectNewest(sources, query));

  return sql`
    SELECT event.date, event.instant, event.type, event.id, event.title_key, event.treatment_id,
      treatment.name, treatment.patient_name, event.request_id, event.denial_reason,
      event.case_level, event.party, event.approved_until, event.body,
      (${selectReference(query.terms)}), event.searched_fields, (${selectAttachment(query.terms)})
    FROM (${sql.join(selections, UNION_ALL)}) event
    CROSS JOIN treatments treatment ON treatment.id = event.treatment_id`;
}
