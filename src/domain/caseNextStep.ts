import type { Case, CaseFields, CaseLevel } from './case';
import type { Denial } from './denial';
import { isTransitionAllowed, type RequestStatus } from './requestStatus';

const NEXT_LEVELS: Record<CaseLevel, CaseLevel> = {
  internal_1: 'internal_2',
  internal_2: 'external',
  external: 'other',
  other: 'other',
};

export type CaseNextStep = { kind: 'approve_request' } | { kind: 'add_level'; level: CaseLevel };

/** An appeal without a level counts as the first. */
function getNextLevel(appeal: CaseFields): CaseLevel {
  return NEXT_LEVELS[appeal.level ?? 'internal_1'];
}

/** Returns the level of a new appeal of `denialId`. `cases` is ordered newest first. */
export function suggestAppealLevel(cases: readonly Case[], denialId: string | null): CaseLevel {
  const lostAppeal = cases.find(
    (other) => other.type === 'appeal' && other.outcome === 'lost' && other.denialId === denialId,
  );
  return lostAppeal ? getNextLevel(lostAppeal) : 'internal_1';
}

function isLaterAppeal(other: Case, appeal: Case): boolean {
  return (
    other.id !== appeal.id &&
    other.type === 'appeal' &&
    other.outcome !== 'withdrawn' &&
    (other.createdAt > appeal.createdAt ||
      (other.denialId === appeal.denialId && other.level === getNextLevel(appeal)))
  );
}

/** False for a case that was won before `latestDenial`, which it therefore does not overturn. */
export function isCurrentWin(caseRecord: Case, latestDenial: Denial | undefined): boolean {
  const { outcome, decidedOn } = caseRecord;
  return outcome === 'won' && !(decidedOn && latestDenial && decidedOn < latestDenial.decidedOn);
}

/** Returns what the outcome of `caseRecord` leaves to do. `cases` are those of its request. */
export function getCaseNextStep(
  caseRecord: Case,
  cases: readonly Case[],
  requestStatus: RequestStatus,
  latestDenial?: Denial,
): CaseNextStep | null {
  // An approved, expired or withdrawn request has nothing left to contest.
  if (!isTransitionAllowed(requestStatus, 'approved')) return null;
  if (isCurrentWin(caseRecord, latestDenial)) return { kind: 'approve_request' };

  const isLostAppeal = caseRecord.type === 'appeal' && caseRecord.outcome === 'lost';
  if (!isLostAppeal || cases.some((other) => isLaterAppeal(other, caseRecord))) return null;
  return { kind: 'add_level', level: getNextLevel(caseRecord) };
}
