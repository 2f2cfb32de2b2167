import { use, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { Appearance } from '@/services/settings';

import { OverlayHost } from './OverlayHost';
import { ThemeProvider } from './ThemeProvider';

/** Overlays render in a portal: the contexts that they read must be above their `OverlayHost`. */
export function UiProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const hasSafeAreaProvider = use(SafeAreaInsetsContext) !== null;
  const content = (
    <KeyboardProvider>
      <ThemeProvider appearance={appearance}>
        <OverlayHost>{children}</OverlayHost>
      </ThemeProvider>
    </KeyboardProvider>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      {hasSafeAreaProvider ? (
        content
      ) : (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{content}</SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
