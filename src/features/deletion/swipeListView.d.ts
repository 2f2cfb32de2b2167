import type { ReactElement } from 'react';

// The library's types predate React 18, which removed the implicit `children` prop.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    item: T;
    children: [hiddenContent: ReactElement, visibleContent: ReactElement];
  }
}
