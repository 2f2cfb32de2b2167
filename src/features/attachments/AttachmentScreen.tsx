import { QueryScreen } from '@/features/common/QueryScreen';
import { strings } from '@/i18n';

import { AttachmentHeader } from './AttachmentHeader';
import { useAttachment } from './attachmentQueries';
import { MissingFileView } from './MissingFileView';
import { StoredFileView } from './StoredFileView';

export function AttachmentScreen({ id }: { id: string }) {
  const query = useAttachment(id);

  return (
    <QueryScreen query={query} title={strings.attachments.viewer.title}>
      {(attachment) => {
        const header = <AttachmentHeader attachment={attachment} />;
        return attachment.uri ? (
          <StoredFileView attachment={attachment} uri={attachment.uri} header={header} />
        ) : (
          <MissingFileView attachment={attachment} header={header} />
        );
      }}
    </QueryScreen>
  );
}
