import type { Session } from '@/database/database';
import { listOpenDeadlines } from '@/database/openDeadlines';
import { getRecord } from '@/database/records';
import {
  listReportAttachments,
  listReportCommunications,
  listReportRequests,
} from '@/database/reportRecords';
import { RecordNotFoundError } from '@/domain/record';
import { ALL_DATES, type EvidenceSelection, type ReportScope } from '@/domain/report';

import { listTrials } from '../figures/stepTherapy';

/** Loads everything that the evidence packet of a request can hold. */
export async function loadEvidenceSource(session: Session, requestId: string) {
  const { today, timeZone } = session;
  const { treatmentId } = await getRecord(session, 'request', requestId);
  const scope: ReportScope = { type: 'treatment', treatmentId };
  const requests = await listReportRequests(session, scope);
  const request = requests.find(({ id }) => id === requestId);
  if (!request) throw new RecordNotFoundError('request', requestId);

  // A trial counts for the treatment, whichever of its requests it was recorded on.
  const trials = listTrials(requests, { period: ALL_DATES, today, timeZone });
  const cases = request.cases.filter((record) => record.type !== 'step_therapy');
  const communications = (await listReportCommunications(session, scope, ALL_DATES)).filter(
    (communication) => communication.requestId === requestId || communication.requestId === null,
  );
  const owners = [
    ...request.denials,
    request,
    ...cases,
    ...trials.map(({ record }) => record),
    ...communications,
  ];

  return {
    request,
    cases,
    trials,
    communications,
    attachments: await listReportAttachments(
      session,
      owners.map(({ id }) => id),
    ),
    deadlines: await listOpenDeadlines(session, { requestId }),
    today,
    timeZone,
  };
}

export type EvidenceSource = Awaited<ReturnType<typeof loadEvidenceSource>>;

/** Leaves out the private notes, and the communications of the treatment that name no request. */
export function getDefaultEvidenceSelection(source: EvidenceSource): EvidenceSelection {
  const otherIds = new Set(
    source.communications.filter(({ requestId }) => requestId === null).map(({ id }) => id),
  );
  return {
    kind: 'appeal_evidence',
    requestId: source.request.id,
    attachmentIds: source.attachments
      .filter(({ ownerId }) => !otherIds.has(ownerId))
      .map(({ id }) => id),
    communicationIds: source.communications.map(({ id }) => id).filter((id) => !otherIds.has(id)),
    includesNotes: false,
  };
}
