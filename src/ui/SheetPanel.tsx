import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { radius, spacing } from './tokens';
import { useBottomInset } from './useBottomInset';

export const SHEET_ANIMATION_MS = 200;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSED_INDEX = -1;

interface Props extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  isContentDraggable?: boolean;
}

/** The backdrop and the sliding panel of a mounted `Sheet`. */
export function SheetPanel({ title, isOpen, onClose, isContentDraggable = true, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(
    () => ({ opacity: animatedIndex.get() - CLOSED_INDEX }),
    [animatedIndex],
  );

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View aria-hidden={!isOpen} style={[styles.fill, !isOpen && styles.closing]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.scrim }, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
          <BottomSheet
            ref={sheetRef}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            topInset={insets.top + spacing.sm}
            enablePanDownToClose
            enableContentPanningGesture={isContentDraggable}
            onClose={onClose}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[styles.content, { paddingBottom: bottomInset }]}
              >
                <View style={styles.header}>
                  <Text variant="formTitle" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={strings.ui.close} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  closing: { pointerEvents: 'none' },
  container: { flex: 1 },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  content: { paddingHorizontal: spacing.page, gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
