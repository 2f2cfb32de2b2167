import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { radius, spacing, toneColors, type Tone } from './tokens';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={14} />}
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
