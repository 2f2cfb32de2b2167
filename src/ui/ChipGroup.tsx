import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';

export function ChipGroup({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding that enlarges each chip's touch target.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
