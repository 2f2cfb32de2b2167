import { StyleSheet, View } from 'react-native';

import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export function WidgetSteps({ steps }: { steps: string[] }) {
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Badge label={String(index + 1)} tone="primary" />
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: { minWidth: 28, alignItems: 'center' },
  text: { flex: 1, paddingTop: 2 },
});
