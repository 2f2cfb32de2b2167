import { createContext, use, useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    // A dialog that is replaced counts as cancelled, so that its caller does not wait forever.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm() {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor');
  return confirm;
}
