import { useLocalSearchParams } from 'expo-router';

import { NewCommunicationScreen } from '@/features/communications/NewCommunicationScreen';

export default function NewCommunicationRoute() {
  const params = useLocalSearchParams<{ treatmentId?: string; requestId?: string }>();
  return <NewCommunicationScreen treatmentId={params.treatmentId} requestId={params.requestId} />;
}
