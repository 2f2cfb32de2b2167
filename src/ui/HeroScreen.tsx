import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationButton, type NavigationButtonProps } from './NavigationButton';
import { ScreenBody } from './ScreenBody';
import { Text } from './Text';
import { HeaderThemeProvider, useColors } from './ThemeProvider';
import { radius, spacing } from './tokens';

const OVERSCROLL_HEIGHT = 1000;
/** The scroll offset at which the title in `hero` has passed under the toolbar. */
const COMPACT_TITLE_OFFSET = 56;

interface Props extends PropsWithChildren, NavigationButtonProps {
  hero: ReactNode;
  /** Shown in the toolbar once `hero` has scrolled away. */
  compactTitle?: string;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** A dark header with a rounded sheet over it. The toolbar is fixed and `hero` scrolls. */
export function HeroScreen({
  hero,
  compactTitle,
  actions,
  footer,
  onBack,
  onClose,
  children,
}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const headerStyle = { backgroundColor: colors.headerBackground };
  const pageStyle = { backgroundColor: colors.background };
  const paddingBottom = spacing.page + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.screen, pageStyle]}>
      <StatusBar style="light" />
      <View style={[headerStyle, { paddingTop: insets.top }]}>
        {(onBack || onClose || actions) && (
          <HeaderThemeProvider>
            <View style={styles.toolbar}>
              <NavigationButton onBack={onBack} onClose={onClose} />
              {isScrolled && compactTitle ? (
                <Text variant="cardTitle" numberOfLines={1} style={styles.compactTitle}>
                  {compactTitle}
                </Text>
              ) : null}
              <View style={styles.actions}>{actions}</View>
            </View>
          </HeaderThemeProvider>
        )}
      </View>
      <ScreenBody
        footer={footer}
        onScroll={(offset) => setIsScrolled(offset > COMPACT_TITLE_OFFSET)}
      >
        <View style={[styles.overscroll, headerStyle]} />
        <View style={[styles.hero, headerStyle]}>
          <HeaderThemeProvider>{hero}</HeaderThemeProvider>
        </View>
        <View style={[styles.sheet, pageStyle, { paddingBottom }]}>{children}</View>
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  compactTitle: { flex: 1, marginHorizontal: spacing.md },
  actions: {
    marginLeft: 'auto',
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  hero: {
    paddingHorizontal: spacing.page,
    paddingTop: 6,
    paddingBottom: radius.sheet + spacing.page,
    gap: spacing.lg,
  },
  sheet: {
    flexGrow: 1,
    marginTop: -radius.sheet,
    padding: spacing.page,
    gap: spacing.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
