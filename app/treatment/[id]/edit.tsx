import { useLocalSearchParams } from 'expo-router';

import { EditTreatmentScreen } from '@/features/treatments/TreatmentFormScreens';

export default function EditTreatmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTreatmentScreen id={id} />;
}
