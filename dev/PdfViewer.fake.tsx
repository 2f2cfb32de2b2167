import { View } from 'react-native';

import type { PdfViewerProps } from '@/services/pdfViewer';

/** Draws nothing. Tests read the displayed file from `nativeID`. */
export function FakePdfViewer({ uri, accessibilityLabel, style }: PdfViewerProps) {
  return (
    <View role="document" accessibilityLabel={accessibilityLabel} nativeID={uri} style={style} />
  );
}
