import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { PaperIllustration } from './PaperIllustration';
import { Text } from './Text';
import type { Action } from './TextLink';
import { useColors } from './ThemeProvider';
import { radius, spacing, toneColors, type Tone } from './tokens';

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
  const { foreground, background } = toneColors[tone];

  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} color={foreground} size={32} />
        </View>
      ) : (
        <PaperIllustration />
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
  iconTile: { padding: spacing.page, borderRadius: radius.sheet },
  text: { maxWidth: 300, gap: spacing.sm },
  button: { minWidth: 236 },
});
