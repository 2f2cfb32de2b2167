import { useController } from 'react-hook-form';

import type { ReferenceFields as ReferenceValues, ReferenceOwnerType } from '@/domain/reference';
import { FormTextField } from '@/features/common/form/formFields';
import { strings } from '@/i18n';
import { ChoiceField } from '@/ui/ChoiceField';

const text = strings.references;

interface Props {
  ownerType: ReferenceOwnerType;
  isNew?: boolean;
}

export function ReferenceFields({ ownerType, isNew = false }: Props) {
  const { field: labelField } = useController<ReferenceValues, 'label'>({ name: 'label' });

  return (
    <>
      <FormTextField
        name="value"
        label={text.valueField}
        hint={text.valueHint}
        variant="identifier"
        autoFocus={isNew}
      />
      <FormTextField name="label" label={text.labelField} returnKeyType="done" />
      <ChoiceField
        label={text.suggestionsField}
        isLabelHidden
        options={text.suggestedLabels[ownerType].map((label) => ({ value: label, label }))}
        value={labelField.value}
        onChange={labelField.onChange}
      />
    </>
  );
}
