import { useLocalSearchParams } from 'expo-router';

import { EditDenialScreen } from '@/features/denials/DenialFormScreens';

export default function EditDenialRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditDenialScreen id={id} />;
}
