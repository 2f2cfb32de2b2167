import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useColors } from './ThemeProvider';
import { MIN_TOUCH_SIZE, radius, type ColorToken } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: Props) {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && { backgroundColor: colors.surface },
        variant === 'outlined' && [styles.outlined, { borderColor: colors.outline }],
      ]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outlined: { borderWidth: 1 },
});
