import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from './ThemeProvider';
import { radius } from './tokens';

interface Props extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function InputFrame({ isFocused, isInvalid, style, children }: Props) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isInvalid ? colors.error : validBorderColor;

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
