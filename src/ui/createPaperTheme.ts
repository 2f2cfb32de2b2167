import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors } from './tokens';

export function createPaperTheme(isDark: boolean): MD3Theme {
  const colors = isDark ? darkColors : lightColors;
  const inverseColors = isDark ? lightColors : darkColors;

  return {
    // Paper's Babel plugin cannot map `MD3DarkTheme`, so importing it would bundle all of Paper.
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.textSecondary,
      onSecondary: colors.surface,
      secondaryContainer: colors.neutralContainer,
      onSecondaryContainer: colors.textPrimary,
      // Paper's time picker marks AM and PM with this role; the `tertiary` token is for cases.
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      error: colors.error,
      onError: colors.onPrimary,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.neutralContainer,
      onSurfaceDisabled: colors.textTertiary,
      outline: colors.outline,
      outlineVariant: colors.outline,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      shadow: colors.shadow,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.surface,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
