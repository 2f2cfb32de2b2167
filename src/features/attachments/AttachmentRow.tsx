import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';

import { getDisplayName } from '@/domain/attachment';
import { SwipeToDelete } from '@/features/deletion/SwipeToDelete';
import { strings } from '@/i18n';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import type { LocatedAttachment } from './attachmentQueries';
import { openAttachment } from './attachmentRoutes';
import { describeAttachment } from './describeAttachment';
import { Thumbnail } from './Thumbnail';

export function AttachmentRow({ attachment }: { attachment: LocatedAttachment }) {
  const { id, fileName, uri, thumbnailUri } = attachment;
  const thumbnail = uri ? (
    <Thumbnail uri={thumbnailUri} />
  ) : (
    <Thumbnail>
      <Icon icon={FileQuestionMark} color="warning" />
    </Thumbnail>
  );

  return (
    <SwipeToDelete recordType="attachment" id={id}>
      <ListRow
        title={getDisplayName(fileName)}
        subtitle={uri ? describeAttachment(attachment) : strings.attachments.missing.label}
        leading={thumbnail}
        onPress={() => openAttachment(id)}
      />
    </SwipeToDelete>
  );
}
