import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from './ThemeProvider';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, style, children }: Props) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.card, borderWidth: 1 },
});
