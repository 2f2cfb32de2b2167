import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field, type FieldProps } from './Field';
import type { Option } from './SelectionSheet';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the choice optional: pressing the selected chip calls it. */
  onClear?: () => void;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  onClear,
  ...fieldProps
}: Props<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipGroup role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            isDisabled={option.isDisabled}
            onPress={option.value === value && onClear ? onClear : () => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
