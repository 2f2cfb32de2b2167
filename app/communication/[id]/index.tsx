import { useLocalSearchParams } from 'expo-router';

import { CommunicationDetailScreen } from '@/features/communications/CommunicationDetailScreen';

export default function CommunicationDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CommunicationDetailScreen id={id} />;
}
