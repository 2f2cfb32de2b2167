import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import type { RequestDetail } from '@/database/requestDetail';
import { isCurrentWin } from '@/domain/caseNextStep';
import { hasApprovalPeriod } from '@/domain/requestStatus';
import { useCapGuard } from '@/features/pro/useCapGuard';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';

const text = strings.requests;

export function RequestFooter({ detail }: { detail: RequestDetail }) {
  const openWithinCap = useCapGuard();
  return (
    <ButtonRow>
      <Button
        label={text.call}
        icon={Phone}
        variant="secondary"
        onPress={() => openWithinCap('communication', `/request/${detail.request.id}/call`)}
      />
      <NextStepButton detail={detail} />
    </ButtonRow>
  );
}

/** Offers the record that is usually added next. Every action is also in the menu. */
function NextStepButton({
  detail: { request, denials, appeals, renewals },
}: {
  detail: RequestDetail;
}) {
  const openWithinCap = useCapGuard();
  const { id, status } = request;
  const openAppeal = appeals.find(({ outcome }) => outcome === 'open');
  const isAppealWon = appeals.some((appeal) => isCurrentWin(appeal, denials[0]));

  if (status === 'denied' && denials.length === 0) {
    return (
      <Button
        label={strings.denials.add}
        onPress={() => router.push(`/denial/new?requestId=${id}`)}
      />
    );
  }
  if (status === 'denied' && openAppeal) {
    return <Button label={text.openAppeal} onPress={() => router.push(`/case/${openAppeal.id}`)} />;
  }
  if (status === 'denied' && !isAppealWon && !denials[0]?.appealWaivedAt) {
    return (
      <Button
        label={text.addAppeal}
        onPress={() => router.push(`/case/new?requestId=${id}&type=appeal`)}
      />
    );
  }
  if (hasApprovalPeriod(status) && renewals.length === 0) {
    return (
      <Button label={text.renew} onPress={() => openWithinCap('request', `/request/${id}/renew`)} />
    );
  }
  return <Button label={text.status.change} onPress={() => router.push(`/request/${id}/status`)} />;
}
