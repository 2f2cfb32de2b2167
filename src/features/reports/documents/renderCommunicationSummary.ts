import type { ReportCommunication } from '@/database/reportRecords';
import { getCalendarDate, getTimeOfDay } from '@/domain/calendarDate';
import { strings } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

import type { CommunicationSummary } from '../figures/communicationSummary';
import {
  EMPTY_CELL,
  renderDetail,
  renderFigures,
  renderIdentifier,
  renderSection,
  renderSideBySide,
} from '../html/blocks';
import { type Content, markup, type Markup } from '../html/markup';
import { renderTable } from '../html/table';
import { joinParts } from './formatValues';
import { renderCountTable } from './renderCounts';

const { fields, communications: text } = strings.reports.printed;

/** Tables that stand side by side cannot continue on the next page. */
const MAX_SIDE_BY_SIDE_ROW_COUNT = 10;

function renderFollowUp({ followUpOn, followUpCompletedAt }: ReportCommunication): Content {
  if (!followUpOn) return EMPTY_CELL;
  return [
    formatDate(followUpOn),
    renderDetail(followUpCompletedAt ? text.followUpDone : text.followUpOpen),
  ];
}

function renderReferences({ references }: ReportCommunication): Content {
  if (references.length === 0) return EMPTY_CELL;
  return references.map(({ value }) => markup`<div>${renderIdentifier(value)}</div>`);
}

export function renderContactLog(communications: ReportCommunication[], timeZone: string): Markup {
  const hasOneTreatment = new Set(communications.map(({ treatmentId }) => treatmentId)).size === 1;
  return renderTable(
    [
      { heading: fields.date, width: 15 },
      { heading: text.partyAndPerson },
      hasOneTreatment
        ? { heading: fields.channel, width: 13 }
        : { heading: text.channelAndTreatment, width: 23 },
      { heading: fields.reference, width: 19 },
      { heading: text.followUp, width: 14 },
    ],
    communications.map((communication) => {
      const { occurredAt, party, contactName, contactRole, contactPhone, treatment } =
        communication;
      return {
        cells: [
          [
            formatDate(getCalendarDate(occurredAt, timeZone)),
            renderDetail(formatTime(getTimeOfDay(occurredAt, timeZone))),
          ],
          [
            markup`<b>${party}</b>`,
            renderDetail(joinParts([contactName, contactRole], ', ')),
            renderDetail(contactPhone),
          ],
          [
            strings.labels.channel[communication.channel],
            renderDetail(!hasOneTreatment && joinDetails(treatment.name, treatment.patientName)),
          ],
          renderReferences(communication),
          renderFollowUp(communication),
        ],
        remark: communication.summary,
      };
    }),
  );
}

export function renderCommunicationSummary(
  summary: CommunicationSummary,
  timeZone: string,
): Content {
  const { communications, byChannel, byParty } = summary;
  const channelTotals = renderSection(
    text.byChannel,
    renderCountTable(
      { key: fields.channel, count: fields.contacts },
      byChannel,
      (channel) => strings.labels.channel[channel],
    ),
  );
  const partyTotals = renderSection(
    text.byParty,
    renderCountTable({ key: fields.party, count: fields.contacts }, byParty, (party) => party),
  );
  return [
    renderFigures([
      [fields.contacts, communications.length],
      [text.parties, byParty.length],
      [text.referenced, summary.referencedCount],
      [text.openFollowUps, summary.openFollowUpCount],
    ]),
    byParty.length <= MAX_SIDE_BY_SIDE_ROW_COUNT
      ? renderSideBySide(channelTotals, partyTotals)
      : [channelTotals, partyTotals],
    renderSection(text.log, renderContactLog(communications, timeZone)),
  ];
}
