import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import type { FileStore } from '@/services/fileStore';
import type { PdfViewerComponent, PdfViewerProps } from '@/services/pdfViewer';

import type { PageImage } from './rasterizePdf';

async function loadPages(fileStore: FileStore, uri: string): Promise<PageImage[]> {
  const { rasterizePdf } = await import('./rasterizePdf');
  return rasterizePdf(await fileStore.readBytes(uri));
}

export function createBrowserPdfViewer(fileStore: FileStore): PdfViewerComponent {
  return function BrowserPdfViewer(props: PdfViewerProps) {
    const { uri, accessibilityLabel, style, onPageChange, onError } = props;
    const [pages, setPages] = useState<PageImage[]>([]);

    const showPages = useEffectEvent((loadedPages: PageImage[]) => {
      setPages(loadedPages);
      onPageChange?.(1, loadedPages.length);
    });
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      let isCurrent = true;
      loadPages(fileStore, uri).then(
        (loadedPages) => isCurrent && showPages(loadedPages),
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
      };
    }, [uri]);

    function reportPage({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
      const progress = contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);
      onPageChange?.(1 + Math.round(progress * (pages.length - 1)), pages.length);
    }

    return (
      <ScrollView
        role="document"
        tabIndex={0}
        accessibilityLabel={accessibilityLabel}
        style={style}
        contentContainerStyle={styles.pages}
        scrollEventThrottle={100}
        onScroll={(event) => reportPage(event.nativeEvent)}
      >
        {pages.map(({ dataUri, aspectRatio }, index) => (
          <img key={index} src={dataUri} alt={`Page ${index + 1}`} style={{ aspectRatio }} />
        ))}
      </ScrollView>
    );
  };
}

const styles = StyleSheet.create({
  pages: { gap: 12 },
});
