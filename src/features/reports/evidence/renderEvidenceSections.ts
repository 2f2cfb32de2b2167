import type { ReportCase } from '@/database/reportRecords';
import type { Denial } from '@/domain/denial';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { formatCaseName, joinParts, listReferenceFacts } from '../documents/formatValues';
import type { ReportEvent } from '../documents/requestEvents';
import { isFiled } from '../figures/requestFacts';
import {
  EMPTY_CELL,
  renderDetail,
  renderFacts,
  renderNote,
  renderUnbroken,
  renderVerbatim,
} from '../html/blocks';
import { type Content, markup, type Markup } from '../html/markup';
import { renderTable } from '../html/table';
import type { Exhibit, ExhibitIndex } from './appendExhibits';
import { describeOwner } from './describeOwner';
import type { EvidenceSource } from './loadEvidenceSource';

const { fields, evidence } = strings.reports.printed;
const { labels } = strings;

/** "Exhibits 1, 2", or null when the record has none. */
function citeExhibits(exhibits: Exhibit[], ownerId: string | undefined): string | null {
  const numbers = exhibits
    .filter(({ attachment }) => attachment.ownerId === ownerId)
    .map(({ number }) => number);
  return numbers.length > 0 ? evidence.exhibitList(numbers) : null;
}

function formatDenialName({ decidedOn, isPartial }: Denial): string {
  return evidence.denialHeading(formatDate(decidedOn), isPartial);
}

export function renderChronology(events: ReportEvent[], exhibits: Exhibit[]): Markup {
  const citations = events.map(({ ownerId }) => citeExhibits(exhibits, ownerId));
  return renderTable(
    [
      { heading: fields.date, width: 15 },
      { heading: fields.event },
      { heading: citations.some(Boolean) && evidence.see, width: 16 },
    ],
    events.map(({ date, title, detail }, index) => ({
      cells: [
        formatDate(date),
        [title, detail ? markup` <span class="note">(${detail})</span>` : null],
        citations[index] ?? null,
      ],
    })),
  );
}

export function renderDenial(denial: Denial, exhibits: Exhibit[]): Content {
  const facts = renderFacts([
    [fields.reason, labels.denialReason[denial.reasonCategory]],
    [evidence.appealDeadline, denial.appealDeadline && formatDate(denial.appealDeadline)],
    [evidence.see, citeExhibits(exhibits, denial.id)],
  ]);
  return [
    markup`<h3>${formatDenialName(denial)}</h3>`,
    denial.originalWording.trim() === ''
      ? renderNote(evidence.noWording)
      : markup`<blockquote>${renderVerbatim(denial.originalWording)}</blockquote>`,
    renderUnbroken(facts),
  ];
}

export function renderCase(
  record: ReportCase,
  { request, today }: EvidenceSource,
  exhibits: Exhibit[],
): Markup {
  const denial = request.denials.find(({ id }) => id === record.appealedDenialId);
  const hasBeenFiled = isFiled(record, today);
  const filingDate = record.filedOn && formatDate(record.filedOn);
  return renderUnbroken([
    markup`<h3>${formatCaseName(record)}</h3>`,
    renderFacts([
      [evidence.concerns, denial ? formatDenialName(denial) : null],
      [fields.filed, hasBeenFiled ? filingDate : evidence.notFiled],
      [evidence.sentBy, record.deliveryMethod],
      [
        record.filedOn ? evidence.answerDue : evidence.fileBy,
        record.dueOn && formatDate(record.dueOn),
      ],
      [fields.outcome, labels.caseOutcome[record.outcome]],
      [fields.decided, record.decidedOn && formatDate(record.decidedOn)],
      ...listReferenceFacts(record.references),
      [evidence.see, citeExhibits(exhibits, record.id)],
    ]),
  ]);
}

export function renderPrivateNotes({ request, cases, trials }: EvidenceSource): Markup[] {
  const notedRecords = [
    { name: labels.recordType.treatment, notes: request.treatment.notes },
    { name: labels.recordType.request, notes: request.notes },
    ...cases.map((record) => ({ name: formatCaseName(record), notes: record.notes })),
    ...trials.map(({ record }) => ({
      name: joinParts([labels.caseType.step_therapy, record.stepDrug], ': '),
      notes: record.notes,
    })),
  ];
  return notedRecords.flatMap(({ name, notes }) =>
    notes ? markup`<h3>${name}</h3>${renderVerbatim(notes)}` : [],
  );
}

/** `firstPageNumber` is the page of the packet on which the first exhibit starts. */
export function renderExhibitIndex(
  source: EvidenceSource,
  { exhibits, omitted }: ExhibitIndex,
  firstPageNumber: number,
): Markup {
  const exhibitRows = exhibits.map(({ attachment, number, pageOffset, pageCount }) => {
    const start = firstPageNumber + pageOffset;
    return [
      markup`<b>${number}</b>`,
      [attachment.fileName, renderDetail(evidence.pageCount(pageCount))],
      describeOwner(source, attachment),
      pageCount === 1 ? start : `${start}–${start + pageCount - 1}`,
    ];
  });
  const omittedRows = omitted.map(({ attachment, reason }) => [
    EMPTY_CELL,
    [attachment.fileName, renderDetail(evidence.omissions[reason])],
    describeOwner(source, attachment),
    evidence.notIncluded,
  ]);
  return renderTable(
    [
      { heading: evidence.exhibit, width: 10 },
      { heading: evidence.document },
      { heading: evidence.relatesTo, width: 29 },
      { heading: evidence.pages, width: 14, isNumeric: true },
    ],
    [...exhibitRows, ...omittedRows].map((cells) => ({ cells })),
  );
}
