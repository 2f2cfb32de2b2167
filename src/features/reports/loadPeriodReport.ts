import type { Session } from '@/database/database';
import { listOpenDeadlines } from '@/database/openDeadlines';
import { listReportCommunications, listReportRequests } from '@/database/reportRecords';
import type { PeriodReportKind, PeriodReportSelection, ReportScope } from '@/domain/report';
import type { Treatment } from '@/domain/treatment';
import { strings } from '@/i18n';

import { formatTimeZone } from './documents/formatValues';
import { renderAnnualSummary } from './documents/renderAnnualSummary';
import { renderAuthorizationHistory } from './documents/renderAuthorizationHistory';
import { renderCommunicationSummary } from './documents/renderCommunicationSummary';
import { renderDenialPattern } from './documents/renderDenialPattern';
import { renderPeriodDocument } from './documents/renderPeriodDocument';
import { renderStepTherapy } from './documents/renderStepTherapy';
import type { ReportDocument } from './documents/reportDocument';
import { computeAnnualSummary } from './figures/annualSummary';
import { computeAuthorizationHistory } from './figures/authorizationHistory';
import { computeCommunicationSummary } from './figures/communicationSummary';
import { computeDenialPattern } from './figures/denialPattern';
import type { ReportContext } from './figures/reportContext';
import { listTrials } from './figures/stepTherapy';
import type { Content } from './html/markup';

interface ReportContent {
  /** The records that the report covers. */
  items: { treatment: Treatment }[];
  /** Says which date puts a record in the period. */
  basis: string;
  renderBody(): Content;
}

type ContentLoader = (
  session: Session,
  scope: ReportScope,
  context: ReportContext,
) => Promise<ReportContent>;

const text = strings.reports.printed;

const CONTENT_LOADERS: Record<PeriodReportKind, ContentLoader> = {
  async authorization_history(session, scope, context) {
    const history = computeAuthorizationHistory(await listReportRequests(session, scope), context);
    return {
      items: history.entries.map((entry) => entry.request),
      basis: text.history.basis,
      renderBody: () => renderAuthorizationHistory(history),
    };
  },
  async denial_pattern(session, scope, context) {
    const pattern = computeDenialPattern(await listReportRequests(session, scope), context);
    return {
      items: pattern.entries.map((entry) => entry.request),
      basis: text.denialPattern.basis,
      renderBody: () => renderDenialPattern(pattern),
    };
  },
  async step_therapy(session, scope, context) {
    const trials = listTrials(await listReportRequests(session, scope), context);
    return {
      items: trials.map((trial) => trial.request),
      basis: text.stepTherapy.basis,
      renderBody: () => renderStepTherapy(trials, context.today),
    };
  },
  async communication_summary(session, scope, { period, timeZone }) {
    const communications = await listReportCommunications(session, scope, period);
    return {
      items: communications,
      basis: text.communications.basis(formatTimeZone(timeZone)),
      renderBody: () =>
        renderCommunicationSummary(computeCommunicationSummary(communications), timeZone),
    };
  },
  async annual_summary(session, scope, context) {
    const requests = await listReportRequests(session, scope);
    const communications = await listReportCommunications(session, scope, context.period);
    const { includedRecords, years } = computeAnnualSummary(requests, communications, context);
    const requestIds = new Set(requests.map((request) => request.id));
    const approvalEnds = (await listOpenDeadlines(session)).filter(
      ({ kind, ownerId }) => kind === 'approval_end' && requestIds.has(ownerId),
    );
    return {
      items: includedRecords,
      basis: text.annual.basis,
      renderBody: () => renderAnnualSummary(years, approvalEnds),
    };
  },
};

function loadContent(session: Session, { kind, scope, period }: PeriodReportSelection) {
  const { today, timeZone } = session;
  return CONTENT_LOADERS[kind](session, scope, { period, today, timeZone });
}

export async function countReportItems(
  session: Session,
  selection: PeriodReportSelection,
): Promise<number> {
  return (await loadContent(session, selection)).items.length;
}

/** Resolves null when the selection holds no records. */
export async function loadPeriodReport(
  session: Session,
  selection: PeriodReportSelection,
): Promise<ReportDocument | null> {
  const { items, basis, renderBody } = await loadContent(session, selection);
  if (items.length === 0) return null;
  const treatments = items.map((item) => item.treatment);
  return renderPeriodDocument({
    selection,
    treatments,
    basis,
    body: renderBody(),
    today: session.today,
  });
}
