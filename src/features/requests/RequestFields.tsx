import { useWatch } from 'react-hook-form';

import type { TreatmentSummary } from '@/database/treatments';
import { PLAN_TYPES, type RequestFormFields } from '@/domain/request';
import {
  hasApprovalPeriod,
  listNextStatuses,
  REQUEST_STATUSES,
  type RequestStatus,
} from '@/domain/requestStatus';
import { ApprovalPeriodFields } from '@/features/common/form/ApprovalPeriodFields';
import { FormDeadlineField } from '@/features/common/form/FormDeadlineField';
import {
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '@/features/common/form/formFields';
import { listOptions, listTreatmentOptions } from '@/features/common/listOptions';
import { strings } from '@/i18n';

const text = strings.requests.fields;

const PLAN_TYPE_OPTIONS = [
  ...listOptions(PLAN_TYPES, strings.labels.planType),
  { value: null, label: text.planTypeUnknown },
];

interface Props {
  treatments: TreatmentSummary[];
  /** The stored status of the request that is edited. A new request has none. */
  savedStatus?: RequestStatus;
}

export function RequestFields({ treatments, savedStatus }: Props) {
  const [status, planType] = useWatch<RequestFormFields, ['status', 'planType']>({
    name: ['status', 'planType'],
  });
  const statuses = savedStatus ? [savedStatus, ...listNextStatuses(savedStatus)] : REQUEST_STATUSES;
  const isStatusChanged = status !== savedStatus;

  return (
    <>
      <FormSelectField
        name="treatmentId"
        label={text.treatment}
        options={listTreatmentOptions(treatments)}
      />
      <FormTextField
        name="insurer"
        label={text.insurer}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoiceField
        name="status"
        label={text.status}
        hint={isStatusChanged && status === 'denied' ? text.deniedHint : undefined}
        options={listOptions(statuses, strings.labels.requestStatus)}
      />
      <FormDateField name="submittedOn" label={text.submittedOn} />
      <FormDeadlineField
        name="decisionDueOn"
        label={text.decisionDueOn}
        startDateName="submittedOn"
        planType={planType ?? null}
      />
      {hasApprovalPeriod(status) && isStatusChanged && (
        <FormDateField name="changedOn" label={text.decidedOn} />
      )}
      {hasApprovalPeriod(status) && <ApprovalPeriodFields />}
      <FormSelectField name="planType" label={text.planType} options={PLAN_TYPE_OPTIONS} />
      <FormTextField name="memberId" label={text.memberId} variant="identifier" />
      <FormTextField
        name="insurerPhone"
        label={text.insurerPhone}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <FormTextField name="notes" label={strings.common.notes} variant="multiline" />
    </>
  );
}
