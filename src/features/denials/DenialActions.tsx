import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { setAppealWaived } from '@/database/denials';
import type { Denial } from '@/domain/denial';
import { useAttachSheet } from '@/features/attachments/useAttachSheet';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { TextLink } from '@/ui/TextLink';
import { spacing } from '@/ui/tokens';
import { useDisclosure } from '@/ui/useDisclosure';

const text = strings.denials;

export function DenialActions({ denial, onDelete }: { denial: Denial; onDelete: () => void }) {
  const menu = useDisclosure();
  const { openAttachSheet, attachSheet } = useAttachSheet({
    ownerType: 'denial',
    ownerId: denial.id,
  });
  const waiver = useDatabaseMutation((session, isWaived: boolean) =>
    setAppealWaived(session, denial.id, isWaived),
  );

  const waiverAction: SheetAction = denial.appealWaivedAt
    ? { label: text.reopen, icon: CalendarClock, onPress: () => waiver.mutate(false) }
    : {
        label: text.waive,
        description: text.waiveDescription,
        icon: CalendarOff,
        onPress: () => waiver.mutate(true),
      };
  const deleteAction: SheetAction = {
    label: text.delete,
    icon: Trash,
    isDestructive: true,
    onPress: onDelete,
  };

  return (
    <View style={styles.links}>
      <TextLink
        label={text.attach}
        accessibilityLabel={text.attachLabel}
        onPress={openAttachSheet}
      />
      <TextLink label={text.more} accessibilityLabel={text.menu} onPress={menu.open} />
      <ActionSheet
        title={text.title}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={denial.appealDeadline ? [waiverAction, deleteAction] : [deleteAction]}
      />
      {attachSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
