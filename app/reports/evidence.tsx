import { useLocalSearchParams } from 'expo-router';

import { EvidenceOptionsScreen } from '@/features/reports/screens/EvidenceOptionsScreen';
import { EvidenceRequestsScreen } from '@/features/reports/screens/EvidenceRequestsScreen';
import { ProGate } from '@/features/reports/screens/ProGate';

export default function EvidenceRoute() {
  const { requestId, treatmentId } = useLocalSearchParams<{
    requestId?: string;
    treatmentId?: string;
  }>();
  return (
    <ProGate>
      {requestId ? (
        <EvidenceOptionsScreen requestId={requestId} />
      ) : (
        <EvidenceRequestsScreen treatmentId={treatmentId} />
      )}
    </ProGate>
  );
}
