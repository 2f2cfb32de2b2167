import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewerProps } from '@/services/pdfViewer';

export function PdfViewer({
  uri,
  accessibilityLabel,
  style,
  onPageChange,
  onError,
}: PdfViewerProps) {
  return (
    <View role="document" accessibilityLabel={accessibilityLabel} style={styles.container}>
      <PdfRendererView
        source={uri}
        style={style}
        distanceBetweenPages={12}
        onPageChange={(pageIndex, pageCount) => onPageChange?.(pageIndex + 1, pageCount)}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
