import { useController, useFormContext } from 'react-hook-form';

import { listRequests } from '@/database/requests';
import type { TreatmentSummary } from '@/database/treatments';
import type { CommunicationFormFields } from '@/domain/communicationForm';
import { listTreatmentOptions } from '@/features/common/treatmentLabels';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { SelectField } from '@/ui/SelectField';

import { getRequestLabel } from './communicationPresentation';

const text = strings.communications.fields;

/** The treatment and the request that a communication is about. */
export function SubjectFields({ treatments }: { treatments: TreatmentSummary[] }) {
  const { control, getValues, setValue } = useFormContext<CommunicationFormFields>();
  const { field: treatmentField, fieldState } = useController({ control, name: 'treatmentId' });
  const { field: requestField } = useController({ control, name: 'requestId' });
  const { data: requests = [] } = useDatabaseQuery(['requests', treatmentField.value], (session) =>
    listRequests(session, treatmentField.value),
  );

  function changeTreatment(treatmentId: string): void {
    if (treatmentId !== treatmentField.value) requestField.onChange(null);
    treatmentField.onChange(treatmentId);
  }

  function changeRequest(requestId: string | null): void {
    const insurer = requests.find(({ id }) => id === requestId)?.insurer;
    if (insurer && !getValues('party')) setValue('party', insurer);
    requestField.onChange(requestId);
  }

  return (
    <>
      <SelectField
        label={text.treatment}
        options={listTreatmentOptions(treatments)}
        value={treatmentField.value}
        onChange={changeTreatment}
        error={fieldState.error?.message}
      />
      {(requests.length > 0 || requestField.value !== null) && (
        <SelectField
          label={text.request}
          options={[
            ...requests.map((request) => ({ value: request.id, label: getRequestLabel(request) })),
            { value: null, label: text.noRequest },
          ]}
          value={requestField.value}
          onChange={changeRequest}
        />
      )}
    </>
  );
}
