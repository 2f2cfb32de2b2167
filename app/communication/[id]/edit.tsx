import { useLocalSearchParams } from 'expo-router';

import { EditCommunicationScreen } from '@/features/communications/EditCommunicationScreen';

export default function EditCommunicationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCommunicationScreen id={id} />;
}
