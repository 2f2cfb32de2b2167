import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationButton, type NavigationButtonProps } from './NavigationButton';
import { Text } from './Text';
import { spacing } from './tokens';

// The header does not scroll, so its already large title must leave space for the content.
const MAX_TITLE_SCALE = 1.4;

interface Props extends NavigationButtonProps {
  title: string;
  eyebrow?: string | null;
  actions?: ReactNode;
}

/** Without `onBack` or `onClose` it is the large header of a tab. */
export function ScreenHeader({ title, eyebrow, actions, onBack, onClose }: Props) {
  return (
    <View style={styles.header}>
      <NavigationButton onBack={onBack} onClose={onClose} />
      <View style={styles.titles}>
        {eyebrow ? (
          <Text variant="label" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          variant={onBack || onClose ? 'formTitle' : 'screenTitle'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
