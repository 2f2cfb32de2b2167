import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewerProps {
  /**
   * A file URI without percent-encoding, which Android does not decode.
   * The file must not be password-protected: that crashes Android's viewer.
   */
  uri: string;
  /** Pages are images to a screen reader on Android, so the view needs a name. */
  accessibilityLabel: string;
  /** The viewer fills its parent. `backgroundColor` shows between the pages. */
  style?: StyleProp<ViewStyle>;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export type PdfViewerComponent = ComponentType<PdfViewerProps>;
