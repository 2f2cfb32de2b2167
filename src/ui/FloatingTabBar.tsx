import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BottomFade } from './BottomFade';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';
import { TAB_BAR_HEIGHT, useTabBarInset } from './useTabBarInset';

const NARROW_WIDTH = 375;
const SLIDE_CONFIG = { duration: 200 };

interface Props {
  tabs: readonly { key: string; label: string }[];
  activeIndex: number;
  onSelect: (index: number) => void;
  addLabel: string;
  onAdd: () => void;
}

export function FloatingTabBar({ tabs, activeIndex, onSelect, addLabel, onAdd }: Props) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [isNarrow, setIsNarrow] = useState(false);
  const fadeHeight = useTabBarInset();
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const activeLayout = tabLayouts[activeIndex];
  const boxShadow = `0 6px 18px ${colors.shadow}`;

  return (
    <>
      <BottomFade height={fadeHeight} />
      <View
        onLayout={(event) => setIsNarrow(event.nativeEvent.layout.width < NARROW_WIDTH)}
        style={[styles.container, isNarrow && styles.narrowContainer, { bottom: bottomInset }]}
      >
        <View
          style={[
            styles.bar,
            { backgroundColor: colors.surface, borderColor: colors.outline, boxShadow },
          ]}
        >
          <View role="tablist" style={styles.tabs}>
            {activeLayout && <TabHighlight x={activeLayout.x} width={activeLayout.width} />}
            {tabs.map((tab, index) => (
              <Touchable
                key={tab.key}
                role="tab"
                aria-selected={index === activeIndex}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={tab.label}
                onPress={() => onSelect(index)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabLayouts((layouts) => ({ ...layouts, [index]: layout }))
                }
                style={styles.tab}
              >
                <Text
                  variant="secondaryStrong"
                  color={index === activeIndex ? 'onPrimary' : 'textSecondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                  style={isNarrow && styles.narrowLabel}
                >
                  {tab.label}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
        <Touchable
          aria-label={addLabel}
          onPress={() => onAdd()}
          style={[styles.addButton, { backgroundColor: colors.textPrimary, boxShadow }]}
        >
          <Icon icon={Plus} color="background" size={26} />
        </Touchable>
      </View>
    </>
  );
}

function TabHighlight({ x, width }: { x: number; width: number }) {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(
    () => ({ left: withTiming(x, SLIDE_CONFIG), width: withTiming(width, SLIDE_CONFIG) }),
    [x, width],
  );

  return (
    <Animated.View style={[styles.highlight, { backgroundColor: colors.primary }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    pointerEvents: 'box-none',
  },
  narrowContainer: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  narrowLabel: { fontSize: 12 },
  bar: {
    flex: 1,
    maxWidth: 400,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.full },
  addButton: {
    width: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
