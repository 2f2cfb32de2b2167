import { useLocalSearchParams } from 'expo-router';

import { EditReferenceScreen } from '@/features/references/ReferenceFormScreens';

export default function EditReferenceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditReferenceScreen id={id} />;
}
