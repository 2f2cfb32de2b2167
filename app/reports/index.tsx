import { useLocalSearchParams } from 'expo-router';

import { ProGate } from '@/features/reports/screens/ProGate';
import { ReportListScreen } from '@/features/reports/screens/ReportListScreen';

export default function ReportsRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId?: string }>();
  return (
    <ProGate>
      <ReportListScreen treatmentId={treatmentId} />
    </ProGate>
  );
}
