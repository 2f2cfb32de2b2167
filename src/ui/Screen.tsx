import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody } from './ScreenBody';
import { useColors, useIsDarkTheme } from './ThemeProvider';
import { spacing } from './tokens';
import { useTabBarInset } from './useTabBarInset';

interface Props extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  /** When false, the children fill the screen without padding, as a virtualized list needs. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
}

export function Screen({ header, footer, isScrollable = true, hasTabBar, children }: Props) {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const pageEndPadding = spacing.page + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {header}
      <ScreenBody footer={footer} isScrollable={isScrollable}>
        {isScrollable ? (
          <View
            style={[styles.content, { paddingBottom: hasTabBar ? tabBarInset : pageEndPadding }]}
          >
            {children}
          </View>
        ) : (
          children
        )}
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    gap: spacing.page,
  },
});
