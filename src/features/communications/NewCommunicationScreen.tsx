import type { Session } from '@/database/database';
import { getRecord } from '@/database/records';
import { listRequests } from '@/database/requests';
import { listTreatments } from '@/database/treatments';
import { communicationFormSchema, splitOccurredAt } from '@/domain/communicationForm';
import { RecordForm } from '@/features/common/form/RecordForm';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { TreatmentRequiredScreen } from '@/features/common/TreatmentRequiredScreen';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';

import { CommunicationFields } from './CommunicationFields';
import { saveCommunication } from './saveCommunication';

const text = strings.communications;

interface Props {
  treatmentId?: string;
  requestId?: string;
}

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** A treatment or a request that is the only choice is selected at the start. */
async function loadInitialState(session: Session, params: Props) {
  const treatments = await listTreatments(session);
  const treatmentId = params.treatmentId ?? findOnlyItem(treatments)?.id ?? '';
  const request = params.requestId
    ? await getRecord(session, 'request', params.requestId)
    : findOnlyItem(await listRequests(session, treatmentId));

  const initialValues = {
    treatmentId: request?.treatmentId ?? treatmentId,
    requestId: request?.id ?? null,
    party: request?.insurer ?? '',
    channel: 'phone' as const,
    ...splitOccurredAt(session.now, session.timeZone),
  };
  return { treatments, initialValues };
}

export function NewCommunicationScreen({ treatmentId, requestId }: Props) {
  const query = useDatabaseQuery(['newCommunication', treatmentId, requestId], (session) =>
    loadInitialState(session, { treatmentId, requestId }),
  );

  return (
    <QueryScreen query={query} title={text.addCommunication}>
      {({ treatments, initialValues }) => {
        if (treatments.length === 0)
          return <TreatmentRequiredScreen title={text.addCommunication} />;
        const ownerId = initialValues.requestId ?? (initialValues.treatmentId || null);
        return (
          <RecordForm
            title={text.addCommunication}
            submitLabel={text.save}
            draftKey={`communication:new:${ownerId ?? ''}`}
            ownerId={ownerId}
            schema={communicationFormSchema}
            initialValues={initialValues}
            clockFieldNames={['occurredOn', 'occurredTime']}
            save={saveCommunication}
            onSaved={navigateBack}
          >
            <CommunicationFields treatments={treatments} isNew />
          </RecordForm>
        );
      }}
    </QueryScreen>
  );
}
