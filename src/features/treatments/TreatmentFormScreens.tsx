import { router } from 'expo-router';

import { getRecord } from '@/database/records';
import { createTreatment, updateTreatment } from '@/database/treatments';
import { treatmentSchema } from '@/domain/treatment';
import { RecordForm } from '@/features/common/form/RecordForm';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';

import { TreatmentFields } from './TreatmentFields';

export function NewTreatmentScreen() {
  return (
    <RecordForm
      title={strings.treatments.add}
      submitLabel={strings.treatments.save}
      draftKey="treatment:new"
      schema={treatmentSchema}
      initialValues={{ kind: 'drug' }}
      save={createTreatment}
      onSaved={(id) => router.replace(`/treatment/${id}`)}
    >
      <TreatmentFields />
    </RecordForm>
  );
}

export function EditTreatmentScreen({ id }: { id: string }) {
  const query = useDatabaseQuery(['treatment', id], (session) =>
    getRecord(session, 'treatment', id),
  );
  return (
    <QueryScreen query={query} title={strings.treatments.edit}>
      {(treatment) => (
        <RecordForm
          title={strings.treatments.edit}
          submitLabel={strings.treatments.save}
          draftKey={`treatment:${id}`}
          ownerId={id}
          schema={treatmentSchema}
          initialValues={treatment}
          save={(session, fields) => updateTreatment(session, id, fields)}
          onSaved={navigateBack}
        >
          <TreatmentFields />
        </RecordForm>
      )}
    </QueryScreen>
  );
}
