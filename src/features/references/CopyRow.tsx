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
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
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
    <View>
      <Touchable
        aria-label={strings.references.copy(label, value)}
        onPress={copyValue}
        {...actionProps}
        style={styles.copyTarget}
      >
        <View style={[styles.text, onEdit && styles.editableText]}>
          <Text variant="caption">{joinDetails(label, date)}</Text>
          <Text variant="mono">{value}</Text>
        </View>
        <Icon icon={Copy} color="primary" />
      </Touchable>
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            label={strings.references.edit(label, value)}
            variant="plain"
            color="textTertiary"
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  copyTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  editableText: { marginRight: MIN_TOUCH_SIZE },
  // Over the row, so that the copy icon is last in every row and the controls are not nested.
  editButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: MIN_TOUCH_SIZE + spacing.xs,
    justifyContent: 'center',
  },
});
