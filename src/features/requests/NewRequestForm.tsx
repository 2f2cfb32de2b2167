import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { createRequest } from '@/database/requests';
import type { TreatmentSummary } from '@/database/treatments';
import { type RequestFormFields, requestFormSchema } from '@/domain/request';
import { RecordForm } from '@/features/common/form/RecordForm';

import { RequestFields } from './RequestFields';

interface Props extends PropsWithChildren {
  title: string;
  submitLabel: string;
  draftKey: string;
  ownerId?: string;
  treatments: TreatmentSummary[];
  initialValues: Partial<RequestFormFields>;
}

function openSavedRequest(id: string, { status }: RequestFormFields): void {
  router.replace(`/request/${id}`);
  if (status === 'denied') router.push(`/denial/new?requestId=${id}`);
}

export function NewRequestForm({ treatments, children, ...formProps }: Props) {
  return (
    <RecordForm
      {...formProps}
      schema={requestFormSchema}
      save={createRequest}
      onSaved={openSavedRequest}
    >
      <RequestFields treatments={treatments} />
      {children}
    </RecordForm>
  );
}
