import ScanLine from 'lucide-react-native/icons/scan-line';

import type { AttachmentTarget } from '@/domain/attachment';
import { strings } from '@/i18n';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { openScan } from './attachmentRoutes';
import { Thumbnail } from './Thumbnail';

/** Opens the pages of a scan that was interrupted. */
export function UnsavedScanRow({
  target,
  pageCount,
}: {
  target: AttachmentTarget;
  pageCount: number;
}) {
  return (
    <ListRow
      title={strings.attachments.unsavedScan}
      subtitle={strings.attachments.unsavedScanDetail(pageCount)}
      leading={
        <Thumbnail>
          <Icon icon={ScanLine} color="primary" />
        </Thumbnail>
      }
      onPress={() => openScan(target)}
    />
  );
}
