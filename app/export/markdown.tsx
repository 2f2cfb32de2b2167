import { useLocalSearchParams } from 'expo-router';

import { MarkdownScreen } from '@/features/export/MarkdownScreen';

export default function MarkdownRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId?: string }>();
  return <MarkdownScreen initialTreatmentId={treatmentId} />;
}
