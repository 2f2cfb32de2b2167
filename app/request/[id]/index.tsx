import { useLocalSearchParams } from 'expo-router';

import { RequestDetailScreen } from '@/features/requests/RequestDetailScreen';

export default function RequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestDetailScreen id={id} />;
}
