import { createContext, use, useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from './tokens';

export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** A form provides its submit count, so that each submit shows an unchanged error again. */
export const SubmitCountContext = createContext(0);

/** Used by the scroll view. Only the first `scrollIntoView` call of a frame takes effect. */
export function useScrollIntoViewHost(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
  onScroll?: (offset: number) => void,
) {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef({ top: 0, height: 0 });
  const isScheduledRef = useRef(false);

  const scrollIntoView = useCallback(
    (view: View) => {
      if (isScheduledRef.current) return;
      isScheduledRef.current = true;
      requestAnimationFrame(() => {
        isScheduledRef.current = false;
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          if (top >= viewport.top && top + height <= viewport.top + viewport.height) return;
          const y = Math.max(top - spacing.page, 0);
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
        });
      });
    },
    [contentRef, isMotionReduced, scrollViewRef],
  );

  const scrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: (event) => {
      viewportRef.current.top = event.nativeEvent.contentOffset.y;
      onScroll?.(viewportRef.current.top);
    },
    onLayout: (event) => {
      viewportRef.current.height = event.nativeEvent.layout.height;
    },
  } satisfies ScrollViewProps;

  return { scrollIntoView, scrollViewProps };
}

/** Returns a ref for a view that scrolls into view whenever `message` changes to a value. */
export function useScrollIntoView(message: string | undefined) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const submitCount = use(SubmitCountContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (message && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [message, submitCount, scrollIntoView]);

  return viewRef;
}
