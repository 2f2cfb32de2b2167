import { useLocalSearchParams } from 'expo-router';

import { DeadlineReferenceScreen } from '@/features/deadlineReference/DeadlineReferenceScreen';

export default function DeadlineReferenceRoute() {
  const { planType } = useLocalSearchParams<{ planType?: string }>();
  return <DeadlineReferenceScreen initialPlanType={planType} />;
}
