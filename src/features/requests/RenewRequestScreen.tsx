import { getPlanDetails } from '@/domain/request';
import { QueryScreen } from '@/features/common/QueryScreen';
import { strings } from '@/i18n';

import { NewRequestForm } from './NewRequestForm';
import { useEditableRequest } from './useEditableRequest';

export function RenewRequestScreen({ id }: { id: string }) {
  return (
    <QueryScreen query={useEditableRequest(id)} title={strings.requests.renewTitle}>
      {({ request, treatments }) => (
        <NewRequestForm
          title={strings.requests.renewTitle}
          submitLabel={strings.requests.saveRenewal}
          draftKey={`request:renew:${id}`}
          ownerId={id}
          treatments={treatments}
          initialValues={{
            ...getPlanDetails(request),
            treatmentId: request.treatmentId,
            previousRequestId: id,
            status: 'draft',
          }}
        />
      )}
    </QueryScreen>
  );
}
