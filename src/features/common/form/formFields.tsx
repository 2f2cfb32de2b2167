// Each component binds one field of the UI kit to the value `name` of the enclosing `RecordForm`.
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceField } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { SelectField } from '@/ui/SelectField';
import { SwitchField } from '@/ui/SwitchField';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { TimeField } from '@/ui/TimeField';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'> & { name: string };

function useBoundValue(name: string) {
  const { field, fieldState } = useController({ name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField({ name, ...props }: Bound<TextFieldProps>) {
  const { value, onChange, error } = useBoundValue(name);
  return <TextField {...props} value={value ?? ''} onChangeText={onChange} error={error} />;
}

export function FormDateField({ name, ...props }: Bound<ComponentProps<typeof DateField>>) {
  const { value, ...binding } = useBoundValue(name);
  return <DateField {...props} {...binding} value={value ?? ''} />;
}

export function FormTimeField({ name, ...props }: Bound<ComponentProps<typeof TimeField>>) {
  const { value, ...binding } = useBoundValue(name);
  return <TimeField {...props} {...binding} value={value ?? ''} />;
}

export function FormChoiceField({
  name,
  isOptional = false,
  ...props
}: Bound<ComponentProps<typeof ChoiceField>> & { isOptional?: boolean }) {
  const binding = useBoundValue(name);
  return (
    <ChoiceField
      {...props}
      {...binding}
      onClear={isOptional ? () => binding.onChange(null) : undefined}
    />
  );
}

export function FormSelectField({ name, ...props }: Bound<ComponentProps<typeof SelectField>>) {
  return <SelectField {...props} {...useBoundValue(name)} />;
}

export function FormSwitchField({ name, ...props }: Bound<ComponentProps<typeof SwitchField>>) {
  const { value, ...binding } = useBoundValue(name);
  return <SwitchField {...props} {...binding} value={value === true} />;
}
