import Paperclip from 'lucide-react-native/icons/paperclip';

import type { Owner } from '@/domain/record';
import { strings } from '@/i18n';
import { ListSection } from '@/ui/ListSection';

import { useAttachmentRows } from './useAttachmentRows';
import { useAttachSheet } from './useAttachSheet';

export function AttachmentSection({ owner }: { owner: Owner }) {
  const { rows, onRetry } = useAttachmentRows(owner);
  const { openAttachSheet, attachSheet } = useAttachSheet(owner);

  return (
    <>
      <ListSection
        title={strings.attachments.sectionTitle}
        rows={rows}
        onRetry={onRetry}
        addAction={{ label: strings.attachments.add, icon: Paperclip, onPress: openAttachSheet }}
      />
      {attachSheet}
    </>
  );
}
