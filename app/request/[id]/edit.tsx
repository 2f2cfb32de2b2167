import { useLocalSearchParams } from 'expo-router';

import { EditRequestScreen } from '@/features/requests/EditRequestScreen';

export default function EditRequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRequestScreen id={id} />;
}
