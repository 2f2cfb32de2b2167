import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { InputFrame } from './InputFrame';
import { MAX_FONT_SCALE } from './Text';
import { useColors, useIsDarkTheme } from './ThemeProvider';
import { spacing, typography } from './tokens';

export interface TextInputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextInputBox({
  leading,
  trailing,
  isInvalid,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputBoxProps) {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isEditable = inputProps.editable ?? true;

  return (
    <InputFrame
      isFocused={isFocused}
      isInvalid={isInvalid}
      style={[!isEditable && { backgroundColor: colors.neutralContainer }, frameStyle]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary }, style]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    // No `lineHeight`: iOS misplaces the text of a single-line input that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
