import { useLocalSearchParams } from 'expo-router';

import { ExportScreen } from '@/features/export/ExportScreen';

export default function ExportRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId?: string }>();
  return <ExportScreen treatmentId={treatmentId} />;
}
