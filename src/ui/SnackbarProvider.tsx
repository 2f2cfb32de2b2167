import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import type { Action } from './TextLink';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { useTabBarInset } from './useTabBarInset';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

interface SnackbarOptions {
  message: string;
  action?: Action;
}

const SnackbarContext = createContext<((options: SnackbarOptions) => void) | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<(SnackbarOptions & { id: number }) | null>(null);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // Above the tab bar or a screen's footer, which have the same height.
  const paddingBottom = useTabBarInset() - spacing.md + keyboardHeight;

  const showSnackbar = useCallback((options: SnackbarOptions) => {
    // The snackbar is a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(options.message);
    setSnackbar((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
          onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
          wrapperStyle={{ paddingBottom }}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** Returns a function that shows a message, replacing the current one. */
export function useSnackbar() {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a UiProvider ancestor');
  return showSnackbar;
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.page, borderRadius: radius.input },
  action: { minHeight: MIN_TOUCH_SIZE },
});
