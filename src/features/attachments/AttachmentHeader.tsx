import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { AttachmentSummary } from '@/database/attachments';
import { getDisplayName } from '@/domain/attachment';
import { navigateBack } from '@/features/common/navigateBack';
import { useDeleteRecord } from '@/features/deletion/useDeleteRecord';
import { strings } from '@/i18n';
import { ActionSheet } from '@/ui/ActionSheet';
import { IconButton } from '@/ui/IconButton';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Sheet } from '@/ui/Sheet';
import { useDisclosure } from '@/ui/useDisclosure';

import { describeAttachment } from './describeAttachment';
import { RenameForm } from './RenameForm';

const text = strings.attachments.viewer;

/** The name of an attachment, with the menu that renames or deletes it. */
export function AttachmentHeader({ attachment }: { attachment: AttachmentSummary }) {
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const deleteRecord = useDeleteRecord();

  async function deleteAttachment() {
    if (await deleteRecord('attachment', attachment.id)) navigateBack();
  }

  return (
    <>
      <ScreenHeader
        eyebrow={describeAttachment(attachment)}
        title={getDisplayName(attachment.fileName)}
        onBack={navigateBack}
        actions={
          <IconButton icon={Ellipsis} label={strings.common.moreActions} onPress={menu.open} />
        }
      />
      <ActionSheet
        title={text.title}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          { label: text.rename, icon: Pencil, onPress: renameSheet.open },
          {
            label: strings.common.delete,
            icon: Trash,
            isDestructive: true,
            onPress: deleteAttachment,
          },
        ]}
      />
      <Sheet title={text.rename} isOpen={renameSheet.isOpen} onClose={renameSheet.close}>
        <RenameForm attachment={attachment} onSaved={renameSheet.close} />
      </Sheet>
    </>
  );
}
