import type { TreatmentSummary } from '@/database/treatments';
import { CHANNELS } from '@/domain/communication';
import { FormDeadlineField } from '@/features/common/form/FormDeadlineField';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
  FormTimeField,
} from '@/features/common/form/formFields';
import { listOptions } from '@/features/common/listOptions';
import { useIsAtCap } from '@/features/pro/useIsAtCap';
import { strings } from '@/i18n';
import { FieldRow } from '@/ui/FieldRow';

import { ReferenceCapNotice } from './ReferenceCapNotice';
import { SubjectFields } from './SubjectFields';

const text = strings.communications.fields;

interface Props {
  treatments: TreatmentSummary[];
  /** A saved communication has its reference numbers on its detail screen. */
  isNew?: boolean;
}

export function CommunicationFields({ treatments, isNew = false }: Props) {
  const isAtReferenceCap = useIsAtCap('reference');

  return (
    <>
      <SubjectFields treatments={treatments} />
      <FormChoiceField
        name="channel"
        label={text.channel}
        options={listOptions(CHANNELS, strings.labels.channel)}
      />
      <FormTextField
        name="party"
        label={text.party}
        placeholder={text.partyPlaceholder}
        autoCapitalize="words"
      />
      <FormTextField
        name="summary"
        label={text.summary}
        placeholder={text.summaryPlaceholder}
        variant="multiline"
      />
      <FieldRow>
        <FormDateField name="occurredOn" label={text.occurredOn} />
        <FormTimeField name="occurredTime" label={text.occurredTime} />
      </FieldRow>
      <FieldRow>
        <FormTextField
          name="contactName"
          label={text.contactName}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField name="contactRole" label={text.contactRole} />
      </FieldRow>
      <FormTextField
        name="contactPhone"
        label={text.contactPhone}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      {isNew && (
        <FormTextField
          name="referenceValue"
          label={text.reference}
          variant="identifier"
          editable={!isAtReferenceCap}
        />
      )}
      {isNew && isAtReferenceCap && <ReferenceCapNotice />}
      <FormDeadlineField
        name="followUpOn"
        label={strings.communications.followUp.dateField}
        startDateName="occurredOn"
      />
    </>
  );
}
