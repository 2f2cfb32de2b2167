import { useState } from 'react';

import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';

import { ViewerFrame, type ViewerProps } from './ViewerFrame';

export function PagedViewer({
  uri,
  name,
  pageCount,
  shareButton,
  onError,
}: ViewerProps & { pageCount: number }) {
  const { PdfViewer } = useServices();
  const colors = useColors();
  const [pageNumber, setPageNumber] = useState(1);

  return (
    <ViewerFrame
      shareButton={shareButton}
      controls={
        <Text variant="secondaryStrong" color="textSecondary" aria-live="polite">
          {strings.ui.pagePosition(pageNumber, pageCount)}
        </Text>
      }
    >
      <PdfViewer
        uri={uri}
        accessibilityLabel={name}
        style={{ backgroundColor: colors.neutralContainer }}
        onPageChange={setPageNumber}
        onError={onError}
      />
    </ViewerFrame>
  );
}
