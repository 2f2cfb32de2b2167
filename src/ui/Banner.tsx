import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';
import { useColors } from './ThemeProvider';
import { radius, spacing, toneColors, type Tone } from './tokens';

interface Props {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconComponent;
  action?: Action;
  trailing?: ReactNode;
}

export function Banner({ tone = 'primary', title, message, icon, action, trailing }: Props) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={22} />}
      <View aria-live="polite" style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        ) : null}
        {action && (
          <View style={styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  content: { flex: 1 },
  action: { alignItems: 'flex-start', marginTop: spacing.sm },
});
