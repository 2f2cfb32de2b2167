import { StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, type FieldProps } from './Field';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';
import { fontFamilies, typography } from './tokens';

const variantProps = {
  text: {},
  multiline: { multiline: true, scrollEnabled: false },
  identifier: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    importantForAutofill: 'no',
  },
} satisfies Record<string, TextInputProps>;

const nextFieldProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;

export interface TextFieldProps extends FieldProps, Omit<TextInputBoxProps, 'isInvalid'> {
  variant?: keyof typeof variantProps;
}

/** The return key moves to the next field. Pass `returnKeyType="done"` to a form's last field. */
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
        {...(variant !== 'multiline' && !inputProps.returnKeyType && nextFieldProps)}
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
