import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';
import { spacing } from './tokens';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      <Divider style={styles.divider} />
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
  divider: { flex: 1 },
});
