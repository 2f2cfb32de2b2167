import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from './tokens';

const MIN_FIELD_WIDTH = 165;

/** Lays fields out side by side, or stacked on a narrow screen and at a large text size. */
export function FieldRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_FIELD_WIDTH * fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
