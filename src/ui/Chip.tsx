import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconComponent;
  isSelected?: boolean;
  isDisabled?: boolean;
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled = false,
  hasMenu = false,
  accessibilityLabel,
}: Props) {
  const colors = useColors();
  const isCheckable = role !== 'button';
  const foreground = isSelected ? 'background' : 'textPrimary';
  const leadingIcon = isCheckable && isSelected ? Check : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
            : { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        {leadingIcon && <Icon icon={leadingIcon} color={foreground} size={15} />}
        <Text variant="chip" color={foreground} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={foreground} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
