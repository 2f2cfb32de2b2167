import { useMutation } from '@tanstack/react-query';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import type { AttachmentSummary } from '@/database/attachments';
import { getDisplayName, isImage } from '@/domain/attachment';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { getFailureMessage } from './getFailureMessage';
import { ImageViewer } from './ImageViewer';
import { PagedViewer } from './PagedViewer';
import { shareAttachment } from './shareAttachment';

interface Props {
  attachment: AttachmentSummary;
  uri: string;
  header: ReactNode;
}

const text = strings.attachments.viewer;

export function StoredFileView({ attachment, uri, header }: Props) {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const share = useMutation({
    mutationFn: () => shareAttachment(services, attachment, uri),
    onError: (error) => showSnackbar({ message: getFailureMessage(error, text.shareFailed) }),
  });
  const shareProps = { icon: Share, isLoading: share.isPending, onPress: () => share.mutate() };

  // A PDF without a page count may need a password, and opening one crashes Android's viewer.
  const pageCount = isImage(attachment) ? 1 : attachment.pages;
  if (pageCount === null || hasDisplayFailed) {
    return (
      <Screen header={header} footer={<Button label={text.openElsewhere} {...shareProps} />}>
        <EmptyState icon={FileLock} title={text.noPreviewTitle} message={text.noPreviewMessage} />
      </Screen>
    );
  }

  const viewerProps = {
    uri,
    name: getDisplayName(attachment.fileName),
    shareButton: <Button label={text.share} isCompact {...shareProps} />,
    onError: () => setHasDisplayFailed(true),
  };
  return (
    <Screen header={header} isScrollable={false}>
      {isImage(attachment) ? (
        <ImageViewer {...viewerProps} />
      ) : (
        <PagedViewer {...viewerProps} pageCount={pageCount} />
      )}
    </Screen>
  );
}
