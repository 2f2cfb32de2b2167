import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

/** A longer title is set smaller, so that it leaves space for the content. */
const LONG_TITLE_LENGTH = 28;

interface Props {
  title: string;
  eyebrow?: string | null;
  subtitle?: string | null;
  badge?: ReactNode;
}

export function HeroTitle({ title, eyebrow, subtitle, badge }: Props) {
  return (
    <View style={styles.container}>
      {eyebrow ? (
        <Text variant="label" color="primary">
          {eyebrow}
        </Text>
      ) : null}
      <View style={styles.titleLine}>
        <Text
          variant={title.length > LONG_TITLE_LENGTH ? 'formTitle' : 'screenTitle'}
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {badge}
      </View>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1, minWidth: 0 },
});
