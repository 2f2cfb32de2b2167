import type { RequestDetail } from '@/database/requestDetail';
import { type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import type { RecordedStatus } from '@/domain/requestStatus';
import { strings } from '@/i18n';
import { formatMonthAndDay, formatShortDate } from '@/i18n/formatDate';

const MAX_STEP_COUNT = 4;
const DAYS_WITHOUT_YEAR = 182;

export interface ProgressStep {
  label: string;
  caption: string;
  /** `upcoming` has not happened yet. */
  marker: 'primary' | 'success' | 'error' | 'tertiary' | 'upcoming';
}

interface PastStep extends Omit<ProgressStep, 'caption'> {
  date: CalendarDate | null;
}

const MARKERS: Partial<Record<RecordedStatus, ProgressStep['marker']>> = {
  approved: 'success',
  partially_approved: 'success',
  denied: 'error',
};

const text = strings.requests.progress;
const statusLabels = { ...strings.labels.requestStatus, partially_approved: text.partlyApproved };

/** The row is narrow, and a date within half a year is unambiguous without its year. */
function formatStepDate(date: CalendarDate, today: CalendarDate): string {
  const isNear = Math.abs(countDaysBetween(today, date)) <= DAYS_WITHOUT_YEAR;
  return isNear ? formatMonthAndDay(date) : formatShortDate(date, today);
}

function listPastSteps({ request, history, appeals }: RequestDetail): PastStep[] {
  const steps: PastStep[] = history
    .filter(({ status }) => status !== 'draft' || history.length === 1)
    .map(({ status, changedOn }) => ({
      label: statusLabels[status],
      date: status === 'submitted' ? request.submittedOn : changedOn,
      marker: MARKERS[status] ?? 'primary',
    }));

  const isSubmissionRecorded = history.some(({ status }) => status === 'submitted');
  if (request.submittedOn && request.status !== 'draft' && !isSubmissionRecorded) {
    steps.unshift({ label: statusLabels.submitted, date: request.submittedOn, marker: 'primary' });
  }

  // A decided appeal was filed even if that date is missing.
  const appealDates = appeals.flatMap(({ filedOn, decidedOn, outcome }) =>
    outcome === 'withdrawn' ? [] : (filedOn ?? decidedOn ?? []),
  );
  for (const date of appealDates.sort()) {
    // On the same day, an appeal follows a denial and precedes the approval that it won.
    const index = steps.findLastIndex(
      (step) => !step.date || (step.marker === 'success' ? step.date < date : step.date <= date),
    );
    steps.splice(index + 1, 0, { label: text.appeal, date, marker: 'tertiary' });
  }
  return steps;
}

function listUpcomingSteps(
  { request, denials }: RequestDetail,
  lastStep: PastStep | undefined,
  today: CalendarDate,
): ProgressStep[] {
  const createStep = (label: string, caption: string): ProgressStep => ({
    label,
    caption,
    marker: 'upcoming',
  });
  const { status, decisionDueOn, approvedUntil } = request;
  const decisionCaption = decisionDueOn
    ? text.due(formatStepDate(decisionDueOn, today))
    : text.notYet;
  const endCaption = approvedUntil && formatStepDate(approvedUntil, today);

  switch (status) {
    case 'draft':
      return [
        createStep(statusLabels.submitted, text.notYet),
        createStep(text.decision, text.notYet),
      ];
    case 'submitted':
    case 'pending':
      return [createStep(text.decision, decisionCaption)];
    case 'denied':
      if (lastStep?.marker === 'tertiary' || denials[0]?.appealWaivedAt) return [];
      return [createStep(text.appeal, text.notFiled)];
    case 'approved':
    case 'partially_approved':
      return endCaption ? [createStep(text.approvalEnd, endCaption)] : [];
    case 'expired':
      return endCaption
        ? [{ label: text.approvalEnded, caption: endCaption, marker: 'primary' }]
        : [];
    case 'withdrawn':
      return [];
  }
}

/** Returns the latest steps of a request, followed by the step that comes next. */
export function listProgressSteps(detail: RequestDetail, today: CalendarDate): ProgressStep[] {
  const pastSteps = listPastSteps(detail);
  return [
    ...pastSteps.map(({ date, ...step }) => ({
      ...step,
      caption: date ? formatStepDate(date, today) : text.noDate,
    })),
    ...listUpcomingSteps(detail, pastSteps.at(-1), today),
  ].slice(-MAX_STEP_COUNT);
}
