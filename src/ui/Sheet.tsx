import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { useModalRegistration } from './ModalCountProvider';
import { SHEET_ANIMATION_MS, SheetPanel } from './SheetPanel';
import { useAndroidBackButton } from './useAndroidBackButton';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

interface Props extends SheetProps, PropsWithChildren {
  /** Called after the closing animation, when a native picker can be presented safely. */
  onClosed?: () => void;
  /** False for content that handles drags itself. */
  isContentDraggable?: boolean;
}

export function Sheet({ onClosed, ...panelProps }: Props) {
  const { isOpen, onClose } = panelProps;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useModalRegistration(isOpen);
  useAndroidBackButton(onClose, isOpen);

  const handleClosed = useEffectEvent(() => {
    setIsMounted(false);
    onClosed?.();
  });

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // A timer, because the library omits its callback when an animation is interrupted.
  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => handleClosed(), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
