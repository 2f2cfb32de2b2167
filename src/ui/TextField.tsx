import { StyleSheet, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from './Field';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';
import { fontFamilies, typography } from './tokens';

const variantProps = {
  text: { returnKeyType: 'done' },
  multiline: { multiline: true, scrollEnabled: false },
  identifier: {
    returnKeyType: 'done',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    importantForAutofill: 'no',
  },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputBoxProps, 'isInvalid'> {
  variant?: keyof typeof variantProps;
}

export function TextField({
  label,
  hint,
  error,
  labelAction,
  isLabelHidden,
  variant = 'text',
  style,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      labelAction={labelAction}
      isLabelHidden={isLabelHidden}
    >
      <TextInputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        style={[
          variant === 'multiline' && styles.multiline,
          variant === 'identifier' && Boolean(inputProps.value) && styles.identifier,
          style,
        ]}
        {...variantProps[variant]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  identifier: { fontFamily: fontFamilies.mono },
});
