import { useLocalSearchParams } from 'expo-router';

import { CallScreen } from '@/features/communications/CallScreen';

export default function CallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CallScreen requestId={id} />;
}
