import { ActivityIndicator } from 'react-native';

import type { Owner } from '@/domain/record';
import { strings } from '@/i18n';
import { ListRow } from '@/ui/ListRow';
import { useColors } from '@/ui/ThemeProvider';

import { useAttachments, useScanPages } from './attachmentQueries';
import { AttachmentRow } from './AttachmentRow';
import { Thumbnail } from './Thumbnail';
import { UnsavedScanRow } from './UnsavedScanRow';
import { useIsImporting } from './useImportFile';

function ImportingRow() {
  const colors = useColors();
  return (
    <ListRow
      title={strings.attachments.attaching}
      leading={
        <Thumbnail>
          <ActivityIndicator color={colors.primary} />
        </Thumbnail>
      }
    />
  );
}

/** `rows` is undefined while loading, and `onRetry` is set after a failed load. */
export function useAttachmentRows(owner: Owner) {
  const attachments = useAttachments(owner.ownerId);
  const unsavedPageCount = useScanPages(owner).data?.length ?? 0;
  const isImporting = useIsImporting(owner);

  const rows = attachments.data?.map((attachment) => (
    <AttachmentRow key={attachment.id} attachment={attachment} />
  ));
  if (unsavedPageCount > 0)
    rows?.unshift(<UnsavedScanRow key="scan" target={owner} pageCount={unsavedPageCount} />);
  if (isImporting) rows?.unshift(<ImportingRow key="import" />);

  return { rows, onRetry: attachments.isError ? () => attachments.refetch() : undefined };
}
