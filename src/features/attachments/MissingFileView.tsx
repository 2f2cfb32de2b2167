import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import type { AttachmentSummary } from '@/database/attachments';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';

import { useScanPages } from './attachmentQueries';
import { UnsavedScanRow } from './UnsavedScanRow';
import { useAttachSheet } from './useAttachSheet';
import { useIsImporting } from './useImportFile';

export function MissingFileView({
  attachment,
  header,
}: {
  attachment: AttachmentSummary;
  header: ReactNode;
}) {
  const { id: attachmentId, ownerType, ownerId } = attachment;
  const target = { ownerType, ownerId, attachmentId };
  const { openAttachSheet, attachSheet } = useAttachSheet(target);
  const isImporting = useIsImporting(target);
  const unsavedPageCount = useScanPages(target).data?.length ?? 0;

  const text = strings.attachments.missing;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={text.attachAgain}
          icon={Paperclip}
          isLoading={isImporting}
          onPress={openAttachSheet}
        />
      }
    >
      {unsavedPageCount > 0 && (
        <RowGroup>
          <UnsavedScanRow target={target} pageCount={unsavedPageCount} />
        </RowGroup>
      )}
      <EmptyState
        icon={FileQuestionMark}
        tone="warning"
        title={text.title}
        message={text.message}
      />
      {attachSheet}
    </Screen>
  );
}
