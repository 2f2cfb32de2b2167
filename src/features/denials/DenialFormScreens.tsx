import { createDenial, updateDenial } from '@/database/denials';
import { getRecord } from '@/database/records';
import { getRequestDetail } from '@/database/requestDetail';
import { denialFormSchema } from '@/domain/denial';
import { hasApprovalPeriod } from '@/domain/requestStatus';
import { RecordForm } from '@/features/common/form/RecordForm';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { useRequestDetail } from '@/features/common/useRequestDetail';
import { strings } from '@/i18n';

import { DenialFields } from './DenialFields';

const text = strings.denials;

export function NewDenialScreen({ requestId }: { requestId: string }) {
  return (
    <QueryScreen query={useRequestDetail(requestId)} title={text.add}>
      {({ request, treatment, recordedStatus }) => (
        <RecordForm
          title={text.add}
          eyebrow={getTreatmentLabel(treatment)}
          submitLabel={text.save}
          draftKey={`denial:new:${requestId}`}
          ownerId={requestId}
          schema={denialFormSchema}
          initialValues={{
            requestId,
            decidedOn: '',
            isPartial: recordedStatus === 'partially_approved',
            isEarlier: false,
            approvedFrom: request.approvedFrom,
            approvedUntil: request.approvedUntil,
          }}
          save={createDenial}
          onSaved={navigateBack}
        >
          <DenialFields
            request={request}
            isEarlierOffered={hasApprovalPeriod(request.status) || request.status === 'withdrawn'}
          />
        </RecordForm>
      )}
    </QueryScreen>
  );
}

export function EditDenialScreen({ id }: { id: string }) {
  const query = useDatabaseQuery(['editableDenial', id], async (session) => {
    const denial = await getRecord(session, 'denial', id);
    return { denial, ...(await getRequestDetail(session, denial.requestId)) };
  });
  return (
    <QueryScreen query={query} title={text.edit}>
      {({ denial, request, treatment, history }) => (
        <RecordForm
          title={text.edit}
          eyebrow={getTreatmentLabel(treatment)}
          submitLabel={text.save}
          draftKey={`denial:${id}`}
          ownerId={id}
          schema={denialFormSchema}
          initialValues={{
            ...denial,
            isEarlier: history.at(-1)?.denialId !== id,
            approvedFrom: request.approvedFrom,
            approvedUntil: request.approvedUntil,
          }}
          save={(session, fields) => updateDenial(session, id, fields)}
          onSaved={navigateBack}
        >
          <DenialFields request={request} isEarlierOffered={false} />
        </RecordForm>
      )}
    </QueryScreen>
  );
}
