import { getCallContext } from '@/database/communications';
import { callFormSchema } from '@/domain/communicationForm';
import { RecordForm } from '@/features/common/form/RecordForm';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { CallFields } from './CallFields';
import { CallOverview } from './CallOverview';
import { saveCall } from './saveCommunication';

const text = strings.communications.call;

export function CallScreen({ requestId }: { requestId: string }) {
  const showSnackbar = useSnackbar();
  const query = useDatabaseQuery(['callContext', requestId], (session) =>
    getCallContext(session, requestId),
  );

  function handleSaved(): void {
    navigateBack();
    showSnackbar({ message: text.saved });
  }

  return (
    <QueryScreen query={query} title={text.title(null)}>
      {(context) => (
        <RecordForm
          title={text.title(context.request.insurer)}
          eyebrow={getTreatmentLabel(context.treatment)}
          submitLabel={text.save}
          draftKey={`call:${requestId}`}
          ownerId={requestId}
          schema={callFormSchema}
          initialValues={{
            treatmentId: context.treatment.id,
            requestId,
            channel: 'phone',
            party: context.request.insurer ?? '',
          }}
          save={saveCall}
          onSaved={handleSaved}
        >
          <CallOverview {...context} />
          <CallFields />
        </RecordForm>
      )}
    </QueryScreen>
  );
}
