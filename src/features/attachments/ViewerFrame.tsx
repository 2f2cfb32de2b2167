import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/ThemeProvider';
import { spacing } from '@/ui/tokens';
import { useBottomInset } from '@/ui/useBottomInset';

export interface ViewerProps {
  uri: string;
  name: string;
  shareButton: ReactNode;
  onError: () => void;
}

interface Props extends PropsWithChildren {
  controls: ReactNode;
  shareButton: ReactNode;
}

/** The document area of a viewer, above a bar with its controls. */
export function ViewerFrame({ controls, shareButton, children }: Props) {
  const colors = useColors();
  const bottomInset = useBottomInset();

  return (
    <>
      <View
        style={[
          styles.document,
          { backgroundColor: colors.neutralContainer, borderColor: colors.outline },
        ]}
      >
        {children}
      </View>
      <View style={[styles.bar, { paddingBottom: bottomInset }]}>
        <View style={styles.controls}>{controls}</View>
        {shareButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
  },
  controls: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
