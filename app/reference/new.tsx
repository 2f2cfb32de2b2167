import { useLocalSearchParams } from 'expo-router';

import { NewReferenceScreen } from '@/features/references/ReferenceFormScreens';

export default function NewReferenceRoute() {
  const { ownerType, ownerId } = useLocalSearchParams<{ ownerType: string; ownerId: string }>();
  return <NewReferenceScreen ownerType={ownerType} ownerId={ownerId} />;
}
