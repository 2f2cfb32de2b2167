import { useLocalSearchParams } from 'expo-router';

import { NewCaseScreen, type NewCaseScreenProps } from '@/features/cases/NewCaseScreen';

export default function NewCaseRoute() {
  const params = useLocalSearchParams<NewCaseScreenProps>();
  return <NewCaseScreen {...params} />;
}
