import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays buttons out side by side, the last one widest, and wraps those that do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={[styles.cell, index === buttons.length - 1 && styles.lastCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  lastCell: { flexGrow: 2 },
});
