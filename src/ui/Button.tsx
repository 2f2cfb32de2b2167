import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const variantColors = {
  primary: { background: 'textPrimary', border: 'textPrimary', foreground: 'background' },
  secondary: { background: 'surface', border: 'outline', foreground: 'textPrimary' },
  destructive: { background: 'errorContainer', border: 'errorContainer', foreground: 'error' },
  accent: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: Props) {
  const colors = useColors();
  const { background, border, foreground } = variantColors[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[foreground]} />
        </View>
      ) : (
        icon && <Icon icon={icon} color={foreground} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'button'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
