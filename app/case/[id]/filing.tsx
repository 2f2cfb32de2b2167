import { useLocalSearchParams } from 'expo-router';

import { CaseFilingScreen } from '@/features/cases/CaseUpdateScreens';

export default function CaseFilingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaseFilingScreen id={id} />;
}
