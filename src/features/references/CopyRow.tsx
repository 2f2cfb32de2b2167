import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useServices } from '@/services/ServicesContext';
import { playSuccessHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import type { RowActionProps } from '@/ui/ListRow';
import { useSnackbar } from '@/ui/SnackbarProvider';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface Props extends RowActionProps {
  label: string;
  value: string;
  date?: string | null;
  onEdit?: () => void;
}

/** A number that gets read aloud. Pressing the row copies it. */
export function CopyRow({ label, value, date, onEdit, ...actionProps }: Props) {
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();

  async function copyValue() {
    try {
      await clipboard.writeText(value);
      playSuccessHaptic();
      showSnackbar({ message: strings.references.copied(label) });
    } catch {
      showSnackbar({ message: strings.references.copyFailed });
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={strings.references.copy(label, value)}
        onPress={copyValue}
        {...actionProps}
        style={styles.copyTarget}
      >
        <View style={styles.text}>
          <Text variant="caption">{joinDetails(label, date)}</Text>
          <Text variant="mono">{value}</Text>
        </View>
        <Icon icon={Copy} color="primary" />
      </Touchable>
      {onEdit && (
        <IconButton
          icon={Pencil}
          label={strings.references.edit(label, value)}
          variant="plain"
          color="textTertiary"
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  copyTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
