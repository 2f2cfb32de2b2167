import type * as z from 'zod';

import { strings } from '@/i18n';
import { getIssueMessage } from '@/i18n/getIssueMessage';

import type { RecordSource } from './incomingRecord';
import { TransferError } from './TransferError';

const MAX_QUOTED_LENGTH = 40;
const { errors, hints } = strings.archive;

export function quoteValue(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** "Denial 2 (id "…")", numbered from 1 in the order of the file. */
export function describeRecord({ collection, index, json }: RecordSource): string {
  const name = strings.archive.elementNames[collection];
  return errors.record(name, index + 1, json.id === undefined ? null : quoteValue(json.id));
}

export function createFieldError(source: RecordSource, field: string, hint: string): TransferError {
  const value = source.json[field];
  return new TransferError(
    value === undefined || value === null
      ? errors.missingValue(describeRecord(source), field, hint)
      : errors.wrongValue(describeRecord(source), field, quoteValue(value), hint),
  );
}

/** A zod error map. Forms accept other formats than a file does, so those hints are separate. */
function getIssueHint(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return hints.types[issue.expected] ?? getIssueMessage(issue);
    case 'invalid_format':
      return hints.formats[issue.format] ?? getIssueMessage(issue);
    case 'invalid_value':
      return hints.oneOf(issue.values.join(', '));
    case 'too_small':
      return issue.origin === 'string' ? hints.notEmpty : hints.tooSmall;
    default:
      return getIssueMessage(issue);
  }
}

/** Throws a `TransferError` that names `source` and the first invalid field of `value`. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  source: RecordSource,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  // Parsed again for the message, because passing an error map slows down every valid record.
  const issue = schema.safeParse(value, { error: getIssueHint }).error?.issues[0];
  throw createFieldError(source, String(issue?.path[0]), issue?.message ?? '');
}
