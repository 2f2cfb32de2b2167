import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface Props {
  label: string;
  value: string | null | undefined;
  isMono?: boolean;
}

/** Renders nothing when `value` is empty. */
export function DetailRow({ label, value, isMono = false }: Props) {
  if (!value) return null;

  return (
    <View accessible style={styles.row}>
      <Text variant="caption">{label}</Text>
      <Text variant={isMono ? 'mono' : 'body'} selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
