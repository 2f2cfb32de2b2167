import type { EvidenceSelection } from '@/domain/report';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { getDeadlineTitle } from '@/i18n/formatDeadline';

import {
  formatApprovalPeriod,
  formatDateRange,
  formatTimeZone,
  joinParts,
  listReferenceFacts,
} from '../documents/formatValues';
import { renderContactLog } from '../documents/renderCommunicationSummary';
import { renderTrialTable } from '../documents/renderStepTherapy';
import type { ReportDocument } from '../documents/reportDocument';
import {
  type LabeledValue,
  renderFacts,
  renderIdentifier,
  renderNote,
  renderSection,
  renderUnbroken,
} from '../html/blocks';
import { type Content, markup, type Markup } from '../html/markup';
import { renderPage } from '../html/renderPage';
import type { ExhibitIndex } from './appendExhibits';
import { listChronology } from './chronology';
import type { EvidenceSource } from './loadEvidenceSource';
import {
  renderCase,
  renderChronology,
  renderDenial,
  renderExhibitIndex,
  renderPrivateNotes,
} from './renderEvidenceSections';

interface Section {
  heading: string;
  note?: string;
  content: Content;
  itemCount: number;
}

const text = strings.reports.printed;
const { fields, evidence } = text;
const TITLE = strings.reports.titles.appeal_evidence;

function renderCover(source: EvidenceSource, period: string, sections: Section[]): Markup {
  const { request, cases, deadlines, today } = source;
  const { treatment } = request;
  const appealDeadlines = deadlines
    .filter(({ kind }) => kind === 'appeal_deadline')
    .map((deadline): LabeledValue => [getDeadlineTitle(deadline), formatDate(deadline.dueOn)]);

  const facts = renderFacts([
    [fields.patient, treatment.patientName ?? text.notRecorded],
    [fields.insurer, request.insurer ?? text.notRecorded],
    [fields.planType, request.planType && strings.labels.planType[request.planType]],
    [fields.memberId, request.memberId ? renderIdentifier(request.memberId) : text.notRecorded],
    [fields.insurerPhone, request.insurerPhone],
    ...listReferenceFacts([request, ...cases].flatMap(({ references }) => references)),
    [fields.prescriber, treatment.prescriber],
    [fields.submitted, request.submittedOn && formatDate(request.submittedOn)],
    [fields.status, strings.labels.requestStatus[request.status]],
    [fields.approvalPeriod, formatApprovalPeriod(request)],
    ...appealDeadlines,
    [fields.period, period],
    [fields.prepared, formatDate(today)],
  ]);
  const contents = markup`<ol>${sections.map(({ heading }) => markup`<li>${heading}</li>`)}</ol>`;

  return markup`<div class="cover">
    <span class="label">${evidence.eyebrow}</span>
    <h1>${TITLE}</h1>
    <p class="subject">${treatment.name}</p>
    ${facts}${renderNote(evidence.basis)}${renderUnbroken(renderSection(evidence.contents, contents))}
  </div>`;
}

/** Renders the pages that precede the exhibits, which start on `firstExhibitPageNumber`. */
export function renderEvidence(
  source: EvidenceSource,
  selection: EvidenceSelection,
  index: ExhibitIndex,
  firstExhibitPageNumber: number,
): ReportDocument {
  const { request, cases, trials, timeZone } = source;
  const { exhibits, omitted } = index;
  const communications = source.communications.filter(({ id }) =>
    selection.communicationIds.includes(id),
  );
  const events = listChronology(source, communications);
  const notes = selection.includesNotes ? renderPrivateNotes(source) : [];
  const period =
    formatDateRange(events[0]?.date ?? null, events.at(-1)?.date ?? null) ?? text.allDates;

  const allSections: Section[] = [
    {
      heading: evidence.chronology,
      content: renderChronology(events, exhibits),
      itemCount: events.length,
    },
    {
      heading: evidence.denials,
      note: evidence.denialsNote,
      content: request.denials.map((denial) => renderDenial(denial, exhibits)),
      itemCount: request.denials.length,
    },
    {
      heading: evidence.appeals,
      content: cases.map((record) => renderCase(record, source, exhibits)),
      itemCount: cases.length,
    },
    {
      heading: evidence.trials,
      note: evidence.trialsNote,
      content: renderTrialTable(trials),
      itemCount: trials.length,
    },
    {
      heading: evidence.callLog,
      note: text.communications.timeZone(formatTimeZone(timeZone)),
      content: renderContactLog(communications, timeZone),
      itemCount: communications.length,
    },
    { heading: evidence.notes, content: notes, itemCount: notes.length },
    {
      heading: evidence.index,
      content: renderExhibitIndex(source, index, firstExhibitPageNumber),
      itemCount: exhibits.length + omitted.length,
    },
  ];
  const sections = allSections.filter(({ itemCount }) => itemCount > 0);
  const body = sections.map(({ heading, content, note }, sectionIndex) =>
    renderSection(`${sectionIndex + 1}. ${heading}`, content, note),
  );

  return {
    title: TITLE,
    subject: joinParts([request.treatment.patientName, request.treatment.name], ', '),
    period,
    preparedOn: source.today,
    html: renderPage([renderCover(source, period, sections), body]),
  };
}
