import type { Attachment } from '@/domain/attachment';
import { getCalendarDate } from '@/domain/calendarDate';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { formatCaseName, joinParts } from '../documents/formatValues';
import type { EvidenceSource } from './loadEvidenceSource';

/** Names the record that `attachment` belongs to, such as "Denial of Nov 12, 2026". */
export function describeOwner(source: EvidenceSource, { ownerId }: Attachment): string {
  const { labels, reports } = strings;

  const denial = source.request.denials.find(({ id }) => id === ownerId);
  if (denial)
    return reports.printed.evidence.denialHeading(formatDate(denial.decidedOn), denial.isPartial);

  const record = source.cases.find(({ id }) => id === ownerId);
  if (record) return formatCaseName(record);

  const trial = source.trials.find((candidate) => candidate.record.id === ownerId);
  if (trial) return joinParts([labels.caseType.step_therapy, trial.record.stepDrug], ': ');

  const communication = source.communications.find(({ id }) => id === ownerId);
  if (!communication) return labels.recordType.request;
  const date = getCalendarDate(communication.occurredAt, source.timeZone);
  return joinParts([labels.channel[communication.channel], formatDate(date)], ', ');
}
