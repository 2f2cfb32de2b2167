import { useLocalSearchParams } from 'expo-router';

import { ScanScreen } from '@/features/scan/ScanScreen';

export default function ScanRoute() {
  const params = useLocalSearchParams<{
    ownerType: string;
    ownerId: string;
    attachmentId?: string;
  }>();
  return <ScanScreen {...params} />;
}
