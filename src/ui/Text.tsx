import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { preventSymbolLigatures } from './preventSymbolLigatures';
import { useColors } from './ThemeProvider';
import { typography, type ColorToken, type TextVariant } from './tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

const defaultColors: Partial<Record<TextVariant, ColorToken>> = {
  secondary: 'textSecondary',
  label: 'textTertiary',
  caption: 'textTertiary',
};

export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = defaultColors[variant] ?? 'textPrimary',
  isCentered = false,
  style,
  children,
  ...textProps
}: Props) {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    >
      {typeof children === 'string' ? preventSymbolLigatures(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});
