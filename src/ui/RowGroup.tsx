import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { spacing } from './tokens';

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {Children.map(
          children,
          (row) =>
            row && (
              <View style={styles.row}>
                {row}
                <Divider style={styles.divider} />
              </View>
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // The first hairline is clipped by the card, and that of an empty row by the row itself.
  rows: { marginTop: -1 },
  row: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, left: spacing.lg, right: spacing.lg },
});
