import { useLocalSearchParams } from 'expo-router';

import { NewDenialScreen } from '@/features/denials/DenialFormScreens';

export default function NewDenialRoute() {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <NewDenialScreen requestId={requestId} />;
}
