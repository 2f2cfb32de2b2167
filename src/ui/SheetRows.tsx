import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';

/** Aligns the content of `ListRow` children with the margins of a sheet. */
export function SheetRows(props: ViewProps) {
  return <View {...props} style={styles.rows} />;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
