import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { Appearance } from '@/services/settings';

import { createPaperTheme } from './createPaperTheme';
import { paperSettings } from './paperSettings';
import { darkColors, getHeaderColors, lightColors } from './tokens';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };
const ThemeContext = createContext(lightTheme);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const paperTheme = useMemo(
    () => ({ ...createPaperTheme(isDark), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [isDark, isMotionReduced],
  );

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

/** Gives its children the colors for the dark header. */
export function HeaderThemeProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const theme = useMemo(() => ({ isDark: true, colors: getHeaderColors(colors) }), [colors]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useColors() {
  return use(ThemeContext).colors;
}

export function useIsDarkTheme() {
  return use(ThemeContext).isDark;
}
