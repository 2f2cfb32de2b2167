import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { PaperIllustration } from './PaperIllustration';
import { Text } from './Text';
import type { Action } from './TextLink';
import { useColors } from './ThemeProvider';
import { radius, spacing, toneColors, type Tone } from './tokens';

/** Narrow phones are short too, and the action must stay visible on them. */
const COMPACT_WIDTH = 330;
const COMPACT_ILLUSTRATION_WIDTH = 120;

interface Props {
  title: string;
  message?: string;
  /** Replaces the illustration. */
  icon?: IconComponent;
  tone?: Tone;
  action?: Action & { icon?: IconComponent };
}

export function EmptyState({ title, message, icon, tone = 'primary', action }: Props) {
  const colors = useColors();
  const [isCompact, setIsCompact] = useState(false);
  const { foreground, background } = toneColors[tone];

  return (
    <View
      onLayout={(event) => setIsCompact(event.nativeEvent.layout.width < COMPACT_WIDTH)}
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      {icon ? (
        <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} color={foreground} size={32} />
        </View>
      ) : (
        <PaperIllustration width={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined} />
      )}
      <View style={styles.text}>
        <Text variant="formTitle" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.page,
  },
  compactContainer: { gap: spacing.lg, padding: spacing.sm },
  iconTile: { padding: spacing.page, borderRadius: radius.sheet },
  text: { maxWidth: 300, gap: spacing.sm },
  button: { minWidth: 236 },
});
