import type { Href } from 'expo-router';

import { type CaseDetail, getCaseDetail } from '@/database/cases';
import type { Session } from '@/database/database';
import { getCaseNextStep } from '@/domain/caseNextStep';
import { strings } from '@/i18n';

import { getNewCaseHref } from './caseRoutes';

/** The question that offers the next step of a decided case, and the screen that it opens. */
export interface NextStepLink {
  title: string;
  message: string;
  confirmLabel: string;
  href: Href;
}

export function getNextStepLink({
  caseRecord,
  cases,
  denials,
  request,
  recordedStatus,
}: CaseDetail): NextStepLink | null {
  const nextStep = getCaseNextStep(caseRecord, cases, recordedStatus, denials[0]);
  if (!nextStep) return null;
  if (nextStep.kind === 'approve_request') {
    return { ...strings.cases.approvalPrompt, href: `/request/${request.id}/status?to=approved` };
  }
  return {
    ...strings.cases.nextLevelPrompt,
    href: getNewCaseHref({ ...caseRecord, level: nextStep.level }),
  };
}

export async function findNextStepLink(session: Session, caseId: string) {
  return getNextStepLink(await getCaseDetail(session, caseId));
}
