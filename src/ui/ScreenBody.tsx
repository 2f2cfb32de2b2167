import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { BottomFade } from './BottomFade';
import { ScrollIntoViewContext, useScrollIntoViewHost } from './scrollIntoView';
import { useColors } from './ThemeProvider';
import { spacing } from './tokens';
import { useBottomInset } from './useBottomInset';

interface Props extends PropsWithChildren {
  footer?: ReactNode;
  isScrollable?: boolean;
  onScroll?: (offset: number) => void;
}

/** The content and footer of a screen. The footer and the focused input stay above the keyboard. */
export function ScreenBody({ footer, isScrollable = true, onScroll, children }: Props) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const { scrollIntoView, scrollViewProps } = useScrollIntoViewHost(
    scrollViewRef,
    contentRef,
    onScroll,
  );

  return (
    <>
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
            tabIndex={0}
            {...scrollViewProps}
          >
            <View ref={contentRef} collapsable={false} style={styles.content}>
              <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer ? <BottomFade height={spacing.lg} /> : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.background, paddingBottom: bottomInset },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.page, paddingTop: spacing.md, gap: spacing.md },
});
