import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

/** Replaces an empty section. */
export function AddRow({ label, onPress, icon }: Props) {
  const colors = useColors();

  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {icon && <Icon icon={icon} color="textTertiary" />}
      <Text variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon icon={Plus} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flex: 1 },
});
