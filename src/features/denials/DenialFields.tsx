import { useFormContext, useWatch } from 'react-hook-form';

import { DENIAL_REASONS, type DenialFormFields } from '@/domain/denial';
import type { AuthorizationRequest } from '@/domain/request';
import { LetterLinks } from '@/features/attachments/LetterLinks';
import { ApprovalPeriodFields } from '@/features/common/form/ApprovalPeriodFields';
import { FormDeadlineField } from '@/features/common/form/FormDeadlineField';
import {
  FormChoiceField,
  FormDateField,
  FormSwitchField,
  FormTextField,
} from '@/features/common/form/formFields';
import { listOptions } from '@/features/common/listOptions';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';

const text = strings.denials.fields;

interface Props {
  request: AuthorizationRequest;
  isEarlierOffered: boolean;
}

export function DenialFields({ request, isEarlierOffered }: Props) {
  const { clipboard } = useServices();
  const { getValues, setValue } = useFormContext<DenialFormFields>();
  const [isPartial, isEarlier] = useWatch<DenialFormFields, ['isPartial', 'isEarlier']>({
    name: ['isPartial', 'isEarlier'],
  });

  async function appendClipboardText(): Promise<void> {
    const parts = [getValues('originalWording'), await clipboard.readText()];
    setValue('originalWording', parts.filter(Boolean).join('\n'));
  }

  return (
    <>
      <LetterLinks requestId={request.id} />
      <FormChoiceField
        name="reasonCategory"
        label={text.reason}
        options={listOptions(DENIAL_REASONS, strings.labels.denialReason)}
      />
      <FormTextField
        name="originalWording"
        label={text.originalWording}
        placeholder={text.originalWordingPlaceholder}
        labelAction={{ label: text.paste, onPress: appendClipboardText }}
        variant="multiline"
        autoCorrect={false}
      />
      <FormDateField name="decidedOn" label={text.decidedOn} />
      <FormDeadlineField
        name="appealDeadline"
        label={text.appealDeadline}
        startDateName="decidedOn"
        planType={request.planType}
      />
      {isEarlierOffered && (
        <FormSwitchField name="isEarlier" label={text.isEarlier} hint={text.isEarlierHint} />
      )}
      <FormSwitchField name="isPartial" label={text.isPartial} />
      <ApprovalPeriodFields isShown={isPartial && !isEarlier} />
    </>
  );
}
