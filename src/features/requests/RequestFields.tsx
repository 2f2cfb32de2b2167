import { useWatch } from 'react-hook-form';

import type { TreatmentSummary } from '@/database/treatments';
import { PLAN_TYPES, type RequestFormFields } from '@/domain/request';
import {
  hasApprovalPeriod,
  hasOwnChangeDate,
  listNextStatuses,
  REQUEST_STATUSES,
  type RequestStatus,
} from '@/domain/requestStatus';
import { ApprovalPeriodFields } from '@/features/common/form/ApprovalPeriodFields';
import { ConditionalFields } from '@/features/common/form/ConditionalFields';
import { FormDeadlineField } from '@/features/common/form/FormDeadlineField';
import {
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '@/features/common/form/formFields';
import { listOptions } from '@/features/common/listOptions';
import { listTreatmentOptions } from '@/features/common/treatmentLabels';
import { strings } from '@/i18n';

const text = strings.requests.fields;

const PLAN_TYPE_OPTIONS = [
  ...listOptions(PLAN_TYPES, strings.labels.planType),
  { value: null, label: text.planTypeUnknown },
];

interface Props {
  treatments: TreatmentSummary[];
  /** The status before expiry of the request that is edited. A new request has none. */
  savedStatus?: RequestStatus;
  isExpired?: boolean;
  hasEditableApproval?: boolean;
}

export function RequestFields({
  treatments,
  savedStatus,
  isExpired,
  hasEditableApproval = false,
}: Props) {
  const [status, planType] = useWatch<RequestFormFields, ['status', 'planType']>({
    name: ['status', 'planType'],
  });
  const statuses = savedStatus ? [savedStatus, ...listNextStatuses(savedStatus)] : REQUEST_STATUSES;
  const isStatusChanged = status !== savedStatus;
  const isApproval = hasApprovalPeriod(status);
  const deniedHint = isStatusChanged && status === 'denied' ? text.deniedHint : undefined;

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
        hint={isExpired && !isStatusChanged ? text.expiredHint : deniedHint}
        options={listOptions(statuses, strings.labels.requestStatus)}
      />
      <FormDateField name="submittedOn" label={text.submittedOn} />
      <FormDeadlineField
        name="decisionDueOn"
        label={text.decisionDueOn}
        hint={status === 'draft' ? text.draftHint : undefined}
        startDateName="submittedOn"
        planType={planType ?? null}
      />
      <ConditionalFields
        names={['changedOn']}
        isShown={isStatusChanged && hasOwnChangeDate(status)}
      >
        <FormDateField
          name="changedOn"
          label={isApproval ? text.decidedOn : text.statusDate}
          hint={isApproval ? undefined : text.statusDateHint}
        />
      </ConditionalFields>
      <ConditionalFields names={['approvedOn']} isShown={!isStatusChanged && hasEditableApproval}>
        <FormDateField name="approvedOn" label={text.decidedOn} />
      </ConditionalFields>
      <ApprovalPeriodFields isShown={isApproval} />
      <FormSelectField name="planType" label={text.planType} options={PLAN_TYPE_OPTIONS} />
      <FormTextField name="memberId" label={text.memberId} variant="identifier" />
      <FormTextField
        name="insurerPhone"
        label={text.insurerPhone}
        keyboardType="phone-pad"
        returnKeyType="done"
        autoComplete="off"
      />
      <FormTextField name="notes" label={strings.common.notes} variant="multiline" />
    </>
  );
}
