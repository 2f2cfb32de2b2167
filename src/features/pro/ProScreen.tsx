import { router } from 'expo-router';

import { isProStatus, type ProStatus } from '@/domain/entitlement';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { HeroScreen } from '@/ui/HeroScreen';
import { HeroTitle } from '@/ui/HeroTitle';
import { LoadingState } from '@/ui/LoadingState';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';

import { PlanList } from './PlanList';
import { ProBenefits } from './ProBenefits';
import { ProFooter } from './ProFooter';
import { type NoticeKind, ProNotice } from './ProNotice';
import type { ProParams } from './proParams';
import { SubscriptionStatus } from './SubscriptionStatus';
import { type Checkout, useCheckout } from './useCheckout';
import { type Plans, usePlans } from './usePlans';
import { type ProState, useProState } from './useProState';

function getSubtitle(status: ProStatus, { cap, isRestore }: ProParams): string {
  if (isProStatus(status)) return strings.pro.status[status];
  if (!cap) return strings.pro.freePlan;
  return isRestore ? strings.pro.capExceededByRestore(cap) : strings.pro.capReached(cap);
}

function getNotice(status: ProStatus, checkout: Checkout, plans: Plans): NoticeKind | null {
  const isApproved = checkout.notice === 'pending' && checkout.attemptedProductId === status;
  if (checkout.notice && !isApproved) return checkout.notice;
  if (status === 'unverified') return status;
  if (plans.isUnreachable) return 'unreachable';
  return status === 'ended' ? status : null;
}

function ProOffer({ params, proState }: { params: ProParams; proState: ProState }) {
  const { status, isRenewing } = proState;
  const { cap, next } = params;
  const isPro = isProStatus(status);
  const isInterruption = cap !== null || next !== null;
  const resumeTask = () => (next ? router.replace(next) : navigateBack());

  const plans = usePlans(status);
  const checkout = useCheckout({ isRenewing, onUnlock: isInterruption ? resumeTask : undefined });
  const notice = getNotice(status, checkout, plans);
  const isComplete = status === 'lifetime' || (isPro && isInterruption);
  const exitLabel = isInterruption ? strings.pro.continue : strings.ui.done;

  return (
    <HeroScreen
      onClose={navigateBack}
      actions={
        checkout.isBusy ? (
          <Text variant="secondaryStrong" color="textTertiary">
            {checkout.isRestoring ? strings.pro.restoring : strings.pro.restore}
          </Text>
        ) : (
          <TextLink label={strings.pro.restore} onPress={checkout.restore} />
        )
      }
      hero={
        <HeroTitle
          eyebrow={strings.pro.name}
          title={isPro ? strings.pro.ownedTitle : strings.pro.offerTitle}
          subtitle={getSubtitle(status, params)}
        />
      }
      footer={
        <ProFooter
          plans={plans}
          checkout={checkout}
          exitAction={isComplete ? { label: exitLabel, onPress: resumeTask } : undefined}
        />
      }
    >
      {notice && <ProNotice kind={notice} isOutcome={notice === checkout.notice} />}
      <ProBenefits />
      <SubscriptionStatus {...proState} />
      {!isComplete && (
        <PlanList
          plans={plans}
          title={isPro ? strings.pro.switchPlan : null}
          isDisabled={checkout.isBusy}
        />
      )}
    </HeroScreen>
  );
}

export function ProScreen({ params }: { params: ProParams }) {
  const proState = useProState();
  if (proState) return <ProOffer params={params} proState={proState} />;

  return (
    <HeroScreen onClose={navigateBack} hero={<HeroTitle title={strings.pro.name} />}>
      <LoadingState />
    </HeroScreen>
  );
}
