import { Redirect, useLocalSearchParams } from 'expo-router';

import { isPeriodReportKind } from '@/domain/report';
import { ProGate } from '@/features/reports/screens/ProGate';
import { ReportOptionsScreen } from '@/features/reports/screens/ReportOptionsScreen';

export default function ReportOptionsRoute() {
  const { kind, treatmentId } = useLocalSearchParams<{ kind: string; treatmentId?: string }>();
  if (!isPeriodReportKind(kind)) return <Redirect href="/reports" />;
  return (
    <ProGate>
      <ReportOptionsScreen kind={kind} treatmentId={treatmentId} />
    </ProGate>
  );
}
