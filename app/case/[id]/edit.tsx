import { useLocalSearchParams } from 'expo-router';

import { EditCaseScreen } from '@/features/cases/CaseUpdateScreens';

export default function EditCaseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCaseScreen id={id} />;
}
