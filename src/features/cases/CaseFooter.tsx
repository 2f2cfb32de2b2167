import { type Href, router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import type { CaseDetail } from '@/database/cases';
import { isAwaitingFiling } from '@/domain/case';
import { useCapGuard } from '@/features/pro/useCapGuard';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';

import { getNextStepLink } from './nextStepLink';

const text = strings.cases.detail;

function getMainAction(detail: CaseDetail): { label: string; href: Href } {
  const { caseRecord, request } = detail;
  if (isAwaitingFiling(caseRecord)) {
    return { label: text.markFiled, href: `/case/${caseRecord.id}/filing` };
  }
  if (caseRecord.outcome === 'open') {
    return { label: text.recordOutcome, href: `/case/${caseRecord.id}/outcome` };
  }
  const nextStepLink = getNextStepLink(detail);
  return nextStepLink
    ? { label: nextStepLink.confirmLabel, href: nextStepLink.href }
    : { label: text.openRequest, href: `/request/${request.id}` };
}

export function CaseFooter({ detail }: { detail: CaseDetail }) {
  const openWithinCap = useCapGuard();
  const { label, href } = getMainAction(detail);

  return (
    <ButtonRow>
      <Button
        label={strings.requests.call}
        icon={Phone}
        variant="secondary"
        onPress={() => openWithinCap('communication', `/request/${detail.request.id}/call`)}
      />
      <Button label={label} onPress={() => router.push(href)} />
    </ButtonRow>
  );
}
