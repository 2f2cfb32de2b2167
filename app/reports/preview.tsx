import { ProGate } from '@/features/reports/screens/ProGate';
import { ReportPreviewScreen } from '@/features/reports/screens/ReportPreviewScreen';

export default function ReportPreviewRoute() {
  return (
    <ProGate>
      <ReportPreviewScreen />
    </ProGate>
  );
}
