import Trash from 'lucide-react-native/icons/trash';

import { getRecord } from '@/database/records';
import { createReference, updateReference } from '@/database/references';
import { REFERENCE_OWNER_TYPES, referenceSchema } from '@/domain/reference';
import { RecordForm } from '@/features/common/form/RecordForm';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { useDeleteRecord } from '@/features/deletion/useDeleteRecord';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';

import { ReferenceFields } from './ReferenceFields';

const text = strings.references;

export function NewReferenceScreen({ ownerId, ...params }: { ownerType: string; ownerId: string }) {
  const ownerType = REFERENCE_OWNER_TYPES.find((type) => type === params.ownerType) ?? 'request';
  const ownerQuery = useDatabaseQuery(['record', ownerType, ownerId], (session) =>
    getRecord(session, ownerType, ownerId),
  );

  return (
    <QueryScreen query={ownerQuery} title={text.addReference}>
      {() => (
        <RecordForm
          title={text.addReference}
          submitLabel={text.save}
          draftKey={`reference:new:${ownerId}`}
          ownerId={ownerId}
          schema={referenceSchema}
          initialValues={{ ownerType, ownerId, label: text.suggestedLabels[ownerType][0] }}
          save={createReference}
          onSaved={navigateBack}
        >
          <ReferenceFields ownerType={ownerType} isNew />
        </RecordForm>
      )}
    </QueryScreen>
  );
}

export function EditReferenceScreen({ id }: { id: string }) {
  const deleteRecord = useDeleteRecord();
  const query = useDatabaseQuery(['record', 'reference', id], (session) =>
    getRecord(session, 'reference', id),
  );

  async function deleteReference(closeForm: () => void): Promise<void> {
    if (await deleteRecord('reference', id)) closeForm();
  }

  return (
    <QueryScreen query={query} title={text.editReference}>
      {(reference) => (
        <RecordForm
          title={text.editReference}
          submitLabel={text.save}
          draftKey={`reference:${id}`}
          ownerId={id}
          schema={referenceSchema}
          initialValues={reference}
          save={(session, fields) => updateReference(session, id, fields)}
          onSaved={navigateBack}
        >
          {(closeForm) => (
            <>
              <ReferenceFields ownerType={reference.ownerType} />
              <Button
                label={text.deleteReference}
                icon={Trash}
                variant="destructive"
                isCompact
                onPress={() => deleteReference(closeForm)}
              />
            </>
          )}
        </RecordForm>
      )}
    </QueryScreen>
  );
}
