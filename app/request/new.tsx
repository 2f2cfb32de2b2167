import { useLocalSearchParams } from 'expo-router';

import { NewRequestScreen } from '@/features/requests/NewRequestScreen';

export default function NewRequestRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId?: string }>();
  return <NewRequestScreen treatmentId={treatmentId} />;
}
