import { Field, type FieldProps } from './Field';
import { RowGroup } from './RowGroup';
import { SwitchRow } from './SwitchRow';

interface Props extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchField({ label, hint, error, ...switchProps }: Props) {
  return (
    <Field label={label} error={error} isLabelHidden>
      <RowGroup>
        <SwitchRow title={label} subtitle={hint} {...switchProps} />
      </RowGroup>
    </Field>
  );
}
