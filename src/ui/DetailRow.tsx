import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface Props {
  label: string;
  value: string | null | undefined;
}

/** Renders nothing when `value` is empty. */
export function DetailRow({ label, value }: Props) {
  if (!value) return null;

  return (
    <View accessible style={styles.row}>
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
