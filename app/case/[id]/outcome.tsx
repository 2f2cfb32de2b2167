import { useLocalSearchParams } from 'expo-router';

import { CaseOutcomeScreen } from '@/features/cases/CaseUpdateScreens';

export default function CaseOutcomeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaseOutcomeScreen id={id} />;
}
