import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { removeFiles } from '@/features/attachments/runWithFileCleanup';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { useSnackbar } from '@/ui/SnackbarProvider';

import type { ReportPdf } from '../createReportPdf';
import type { OmittedAttachment } from '../evidence/appendExhibits';

const { viewer, printed } = strings.reports;
const MAX_LISTED_FILE_COUNT = 4;

function describeOmissions(omitted: OmittedAttachment[]): string {
  const lines = omitted
    .slice(0, MAX_LISTED_FILE_COUNT)
    .map(({ attachment, reason }) =>
      viewer.omittedFile(attachment.fileName, printed.evidence.omissions[reason]),
    );
  if (omitted.length > lines.length) lines.push(viewer.moreOmitted(omitted.length - lines.length));
  return lines.join('\n\n');
}

/** Removes the file on leaving unless it was shared: the receiving app may still be reading it. */
export function useShareReport({ uri, omitted }: ReportPdf): () => Promise<void> {
  const { fileStore, shareSheet } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();
  const isSharedRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isSharedRef.current) void removeFiles(fileStore, [uri]);
      }),
    [navigation, fileStore, uri],
  );

  const confirmOmissions = () =>
    confirm({
      title: viewer.omittedTitle(omitted.length),
      message: describeOmissions(omitted),
      confirmLabel: viewer.shareAnyway,
    });

  return async () => {
    if (omitted.length > 0 && !(await confirmOmissions())) return;
    isSharedRef.current = true;
    try {
      await shareSheet.shareFile({ uri, mimeType: 'application/pdf' });
    } catch {
      showSnackbar({ message: viewer.shareFailed });
    }
  };
}
