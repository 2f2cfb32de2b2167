import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { RequestDetail } from '@/database/requestDetail';
import { changeRequestStatus } from '@/database/requestStatus';
import { isCurrentWin } from '@/domain/caseNextStep';
import { isApprovalStatus, listNextStatuses, type RecordedStatus } from '@/domain/requestStatus';
import { statusFormSchema, type StatusFormFields } from '@/domain/statusChange';
import { ApprovalPeriodFields } from '@/features/common/form/ApprovalPeriodFields';
import { FormDateField } from '@/features/common/form/formFields';
import { RecordForm } from '@/features/common/form/RecordForm';
import { listOptions } from '@/features/common/listOptions';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useRequestDetail } from '@/features/common/useRequestDetail';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { ChoiceField } from '@/ui/ChoiceField';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { StatusHistory } from './StatusHistory';

const text = strings.requests.status;

interface Props {
  id: string;
  /** Selected at the start if the request can move to it. */
  proposedStatus?: string;
}

export function ChangeStatusScreen({ id, proposedStatus }: Props) {
  return (
    <QueryScreen query={useRequestDetail(id)} title={text.change}>
      {(detail) => <ChangeStatusForm detail={detail} proposedStatus={proposedStatus} />}
    </QueryScreen>
  );
}

/** Returns the date of the next status change if another field already holds it. */
function findProposedDate({ request, denials, appeals }: RequestDetail, proposedStatus?: string) {
  if (request.status === 'draft') return request.submittedOn;
  if (proposedStatus !== 'approved') return null;
  return appeals.find((appeal) => isCurrentWin(appeal, denials[0]))?.decidedOn;
}

function ChangeStatusForm({
  detail,
  proposedStatus,
}: {
  detail: RequestDetail;
  proposedStatus?: string;
}) {
  const { request, treatment } = detail;
  const today = useToday();
  // Fixed at the start, so that the form does not change while it closes after a save.
  const [nextStatuses] = useState(listNextStatuses(detail.recordedStatus));
  const eyebrow = getTreatmentLabel(treatment);

  if (nextStatuses.length === 0) {
    return (
      <Screen
        header={<ScreenHeader title={text.change} eyebrow={eyebrow} onClose={navigateBack} />}
      >
        <Banner
          tone="neutral"
          icon={Ban}
          title={text.noneLeftTitle}
          message={text.noneLeftMessage}
        />
        <StatusHistory detail={detail} onUndone={navigateBack} />
      </Screen>
    );
  }

  return (
    <RecordForm
      title={text.change}
      eyebrow={eyebrow}
      submitLabel={text.save}
      draftKey={`status:${request.id}:${detail.recordedStatus}`}
      ownerId={request.id}
      schema={statusFormSchema}
      initialValues={{
        status: nextStatuses.find((status) => status === proposedStatus),
        changedOn: findProposedDate(detail, proposedStatus) ?? today,
        approvedFrom: request.approvedFrom,
        approvedUntil: request.approvedUntil,
      }}
      clockFieldNames={['changedOn']}
      save={(session, fields) => changeRequestStatus(session, request.id, fields)}
      onSaved={navigateBack}
    >
      {(closeForm) => (
        <>
          <StatusFields requestId={request.id} nextStatuses={nextStatuses} />
          <StatusHistory detail={detail} onUndone={closeForm} />
        </>
      )}
    </RecordForm>
  );
}

function StatusFields({
  requestId,
  nextStatuses,
}: {
  requestId: string;
  nextStatuses: readonly RecordedStatus[];
}) {
  const { field, fieldState } = useController<StatusFormFields, 'status'>({ name: 'status' });
  const isApproval = isApprovalStatus(field.value);

  function chooseStatus(status: RecordedStatus): void {
    if (status === 'denied') router.replace(`/denial/new?requestId=${requestId}`);
    else field.onChange(status);
  }

  return (
    <>
      <ChoiceField
        label={text.newStatus}
        options={listOptions(nextStatuses, strings.labels.requestStatus)}
        value={field.value}
        onChange={chooseStatus}
        error={fieldState.error?.message}
      />
      <FormDateField
        name="changedOn"
        label={isApproval ? strings.requests.fields.decidedOn : strings.requests.fields.changedOn}
      />
      <ApprovalPeriodFields isShown={isApproval} />
    </>
  );
}
