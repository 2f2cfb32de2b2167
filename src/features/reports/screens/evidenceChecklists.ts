import type { Attachment } from '@/domain/attachment';
import { getCalendarDate } from '@/domain/calendarDate';
import { getCommunicationTitle } from '@/features/communications/communicationPresentation';
import { strings } from '@/i18n';
import { formatByteCount } from '@/i18n/formatByteCount';
import { formatShortDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

import { describeOwner } from '../evidence/describeOwner';
import type { EvidenceSource } from '../evidence/loadEvidenceSource';
import type { ChecklistItem } from './ChecklistSection';

const { evidence, printed } = strings.reports;

function getWarning({ localPath, mimeType, pages }: Attachment): string | undefined {
  if (localPath === null) return printed.evidence.omissions.missing;
  const isUnreadable = mimeType === 'application/pdf' && pages === null;
  return isUnreadable ? printed.evidence.omissions.unreadable : undefined;
}

export function listExhibitItems(source: EvidenceSource): ChecklistItem[] {
  return source.attachments.map((attachment) => ({
    id: attachment.id,
    title: attachment.fileName,
    subtitle: joinDetails(
      describeOwner(source, attachment),
      attachment.pages !== null ? printed.evidence.pageCount(attachment.pages) : null,
      attachment.localPath !== null ? formatByteCount(attachment.bytes) : null,
    ),
    warning: getWarning(attachment),
  }));
}

export function listCallItems({
  communications,
  today,
  timeZone,
}: EvidenceSource): ChecklistItem[] {
  return communications.map((communication) => ({
    id: communication.id,
    title: getCommunicationTitle(communication),
    subtitle: joinDetails(
      formatShortDate(getCalendarDate(communication.occurredAt, timeZone), today),
      communication.requestId === null ? evidence.notOnRequest : null,
    ),
    detail: communication.summary,
  }));
}
