import { createContext, use, useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog, type ConfirmationRequest } from './ConfirmationDialog';

type Confirm = (options: ConfirmationRequest) => Promise<boolean>;

const ConfirmationContext = createContext<Confirm | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<ConfirmationRequest | null>(null);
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
    <ConfirmationContext value={confirm}>
      {children}
      {options && <ConfirmationDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmationDialog() {
  const confirm = use(ConfirmationContext);
  if (!confirm) throw new Error('useConfirmationDialog requires a UiProvider ancestor');
  return confirm;
}
