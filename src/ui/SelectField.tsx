import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { strings } from '@/i18n';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { SelectionSheet, type Option } from './SelectionSheet';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useDisclosure } from './useDisclosure';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = strings.ui.choose,
  ...fieldProps
}: Props<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}, ${text}`} onPress={sheet.open}>
        <InputFrame isInvalid={Boolean(fieldProps.error)} style={styles.frame}>
          <Text color={selectedOption ? 'textPrimary' : 'textTertiary'} style={styles.text}>
            {text}
          </Text>
          <Icon icon={ChevronDown} color="textTertiary" />
        </InputFrame>
      </Touchable>
      <SelectionSheet
        title={fieldProps.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 14, paddingRight: 14, paddingVertical: spacing.md, gap: spacing.sm },
  text: { flex: 1 },
});
