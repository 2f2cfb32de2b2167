import MessageSquare from 'lucide-react-native/icons/message-square';

import { listCommunications } from '@/database/communications';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { SwipeToDelete } from '@/features/deletion/SwipeToDelete';
import { useCapGuard } from '@/features/pro/useCapGuard';
import { strings } from '@/i18n';
import { ListSection } from '@/ui/ListSection';

import { CommunicationRow } from './CommunicationRow';

interface Props {
  treatmentId: string;
  /** Limits the section to one request of the treatment. */
  requestId?: string;
}

export function CommunicationSection({ treatmentId, requestId }: Props) {
  const openWithinCap = useCapGuard();
  const query = useDatabaseQuery(['communications', treatmentId, requestId], (session) =>
    listCommunications(session, { treatmentId, requestId }),
  );
  const parameters = new URLSearchParams({ treatmentId, ...(requestId && { requestId }) });

  return (
    <ListSection
      title={strings.communications.sectionTitle}
      addAction={{
        label: strings.communications.addCommunication,
        icon: MessageSquare,
        onPress: () => openWithinCap('communication', `/communication/new?${parameters}`),
      }}
      onRetry={query.isError ? query.refetch : undefined}
      rows={query.data?.map((communication) => (
        <SwipeToDelete key={communication.id} recordType="communication" id={communication.id}>
          <CommunicationRow communication={communication} />
        </SwipeToDelete>
      ))}
    />
  );
}
