import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing, type ColorToken } from './tokens';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  accessibilityLabel,
  color = 'primary',
}: Action & { color?: ColorToken }) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.link}>
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the full touch target out of the layout.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
    marginVertical: -spacing.md,
    marginHorizontal: -10,
  },
});
