import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/imageGeometry';

/** `size` is zero until the view that receives `onLayout` has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }
  return { size, onLayout };
}
