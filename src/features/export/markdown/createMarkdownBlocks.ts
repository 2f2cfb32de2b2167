import { readArchive } from '@/database/archiveExport';
import type { Session } from '@/database/database';
import type { ArchiveRecord } from '@/domain/archive';
import { createProgressCounter, type TaskOptions } from '@/features/archive/progress';
import { strings } from '@/i18n';
import { compareNames } from '@/i18n/compareNames';
import { formatDate, formatOptionalDate } from '@/i18n/formatDate';

import { type ArchiveIndex, indexArchive } from './indexArchive';
import { renderEvents, renderFacts, renderHeading } from './markdownBlocks';
import {
  FIRST_SORT_KEY,
  listCommunicationEvents,
  listOwnedFacts,
  listRequestEvents,
} from './markdownEvents';

const { labels } = strings;
const text = strings.export.document;

function renderRequest(index: ArchiveIndex, request: ArchiveRecord<'requests'>): string[] {
  const title = text.request(request.insurer);
  const submittedOn = formatOptionalDate(request.submittedOn);
  return [
    renderHeading(2, submittedOn ? text.submittedRequest(title, submittedOn) : title),
    renderFacts([
      [text.status, labels.requestStatus[request.status]],
      [text.planType, request.planType && labels.planType[request.planType]],
      [text.memberId, request.memberId],
      [text.insurerPhone, request.insurerPhone],
      [text.decisionDue, formatOptionalDate(request.decisionDueOn)],
      [text.approvedFrom, formatOptionalDate(request.approvedFrom)],
      [text.approvedUntil, formatOptionalDate(request.approvedUntil)],
      ...listOwnedFacts(index, request.id),
      [text.notes, request.notes],
    ]),
    ...renderEvents(listRequestEvents(index, request)),
  ];
}

function renderTreatment(index: ArchiveIndex, treatment: ArchiveRecord<'treatments'>): string[] {
  const getStart = (request: ArchiveRecord<'requests'>) =>
    Date.parse(request.submittedOn ?? request.createdAt);
  const requests = [...index.listRequests(treatment.id)].sort((a, b) => getStart(a) - getStart(b));
  const addedOn = index.getDate(treatment.createdAt);

  return [
    renderHeading(1, treatment.name),
    renderFacts([
      [text.kind, labels.treatmentKind[treatment.kind]],
      [text.patient, treatment.patientName],
      [text.prescriber, treatment.prescriber],
      [text.notes, treatment.notes],
    ]),
    ...renderEvents([
      { date: addedOn, sortKey: FIRST_SORT_KEY, title: text.treatmentAdded },
      ...listCommunicationEvents(index, treatment.id),
    ]),
    ...requests.flatMap((request) => renderRequest(index, request)),
  ];
}

/**
 * Returns the Markdown export of one treatment, or of all, as top-level blocks. The preview
 * renders only the visible blocks, and `joinBlocks` makes the file.
 */
export async function createMarkdownBlocks(
  session: Session,
  treatmentId?: string,
  options: TaskOptions = {},
): Promise<string[]> {
  const archive = await readArchive(session);
  const index = indexArchive(archive, session.timeZone);
  const treatments = archive.treatments
    .filter(({ id }) => !treatmentId || id === treatmentId)
    .sort((a, b) => compareNames(a.name, b.name));

  const advanceProgress = createProgressCounter(treatments.length, options);
  const treatmentBlocks: string[][] = [];
  for (const treatment of treatments) {
    treatmentBlocks.push(renderTreatment(index, treatment));
    await advanceProgress(1);
  }
  return [text.exportedOn(formatDate(session.today)), ...treatmentBlocks.flat()];
}
