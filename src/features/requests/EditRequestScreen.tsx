import { router } from 'expo-router';

import { updateRequest } from '@/database/requests';
import { requestFormSchema } from '@/domain/request';
import { findEditableApproval } from '@/domain/statusChange';
import { RecordForm } from '@/features/common/form/RecordForm';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';

import { RequestFields } from './RequestFields';
import { useEditableRequest } from './useEditableRequest';

export function EditRequestScreen({ id }: { id: string }) {
  return (
    <QueryScreen query={useEditableRequest(id)} title={strings.requests.edit}>
      {({ request, recordedStatus, history, treatments }) => (
        <RecordForm
          title={strings.requests.edit}
          submitLabel={strings.requests.save}
          draftKey={`request:${id}`}
          ownerId={id}
          schema={requestFormSchema}
          initialValues={{
            ...request,
            status: recordedStatus,
            approvedOn: findEditableApproval(history)?.changedOn,
          }}
          save={(session, fields) => updateRequest(session, id, fields)}
          onSaved={(_result, { status }) =>
            status === 'denied' && request.status !== 'denied'
              ? router.replace(`/denial/new?requestId=${id}`)
              : navigateBack()
          }
        >
          <RequestFields
            treatments={treatments}
            savedStatus={recordedStatus}
            isExpired={request.status === 'expired'}
            hasEditableApproval={findEditableApproval(history) !== undefined}
          />
        </RecordForm>
      )}
    </QueryScreen>
  );
}
