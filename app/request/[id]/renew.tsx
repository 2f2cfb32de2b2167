import { useLocalSearchParams } from 'expo-router';

import { RenewRequestScreen } from '@/features/requests/RenewRequestScreen';

export default function RenewRequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RenewRequestScreen id={id} />;
}
