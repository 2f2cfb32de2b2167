import { type ReactNode, useRef, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { radius, spacing, type Tone, toneColors } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const ACTION_WIDTH = 96;
/** The library's default of 2 points turns an unsteady tap into a swipe. */
const SWIPE_THRESHOLD = 12;
/** The button has a fixed width. */
const MAX_LABEL_SCALE = 1.3;

interface SwipeAction {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onPress: () => void;
}

interface ActionButtonProps extends SwipeAction {
  isVisible: boolean;
  /** The row's horizontal offset, which `SwipeRow` passes to its children. */
  swipeAnimatedValue?: Animated.Value;
}

/** Slides in beside the row, so that the row needs no opaque background. */
function ActionButton({
  label,
  icon,
  tone,
  onPress,
  isVisible,
  swipeAnimatedValue,
}: ActionButtonProps) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  if (!isVisible || !swipeAnimatedValue) return null;

  return (
    <Animated.View style={[styles.action, { transform: [{ translateX: swipeAnimatedValue }] }]}>
      <Touchable onPress={onPress} style={[styles.button, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={18} />
        <Text variant="label" color={foreground} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** A swipe to the left reveals `action`; only a press on it runs it. */
export function SwipeActionRow({ action, children }: { action: SwipeAction; children: ReactNode }) {
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeRow = () => rowRef.current?.closeRow();

  function runAction() {
    closeRow();
    action.onPress();
  }

  return (
    <SwipeRow
      ref={rowRef}
      rightOpenValue={-ACTION_WIDTH}
      stopRightSwipe={-ACTION_WIDTH}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      swipeGestureBegan={() => setIsOpen(true)}
      onRowDidOpen={() => setIsOpen(true)}
      onRowDidClose={() => setIsOpen(false)}
    >
      <ActionButton {...action} onPress={runAction} isVisible={isOpen} />
      <View>
        {children}
        {isOpen && (
          <Pressable aria-hidden tabIndex={-1} onPress={closeRow} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -ACTION_WIDTH,
    width: ACTION_WIDTH,
    padding: spacing.xs,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card - spacing.xs,
  },
});
