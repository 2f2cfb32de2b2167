import { useLocalSearchParams } from 'expo-router';

import { TreatmentDetailScreen } from '@/features/treatments/TreatmentDetailScreen';

export default function TreatmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TreatmentDetailScreen id={id} />;
}
