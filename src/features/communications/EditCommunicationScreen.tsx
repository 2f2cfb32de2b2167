import { getRecord } from '@/database/records';
import { listTreatments } from '@/database/treatments';
import { communicationFormSchema, splitOccurredAt } from '@/domain/communicationForm';
import { RecordForm } from '@/features/common/form/RecordForm';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';

import { CommunicationFields } from './CommunicationFields';
import { saveCommunication } from './saveCommunication';

const text = strings.communications;

export function EditCommunicationScreen({ id }: { id: string }) {
  const query = useDatabaseQuery(['editableCommunication', id], async (session) => ({
    communication: await getRecord(session, 'communication', id),
    treatments: await listTreatments(session),
    timeZone: session.timeZone,
  }));

  return (
    <QueryScreen query={query} title={text.editCommunication}>
      {({ communication, treatments, timeZone }) => (
        <RecordForm
          title={text.editCommunication}
          submitLabel={text.save}
          draftKey={`communication:${id}`}
          ownerId={id}
          schema={communicationFormSchema}
          initialValues={{
            ...communication,
            ...splitOccurredAt(communication.occurredAt, timeZone),
          }}
          save={(session, fields) => saveCommunication(session, fields, communication)}
          onSaved={navigateBack}
        >
          <CommunicationFields treatments={treatments} />
        </RecordForm>
      )}
    </QueryScreen>
  );
}
