import { useLocalSearchParams } from 'expo-router';

import { ChangeStatusScreen } from '@/features/requests/ChangeStatusScreen';

export default function ChangeStatusRoute() {
  const { id, to } = useLocalSearchParams<{ id: string; to?: string }>();
  return <ChangeStatusScreen id={id} proposedStatus={to} />;
}
