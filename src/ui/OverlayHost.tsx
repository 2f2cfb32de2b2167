import type { PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmProvider';
import { ModalBackground, ModalCountProvider } from './ModalCountProvider';
import { SnackbarProvider } from './SnackbarProvider';

/** Renders the sheets, dialogs and snackbars of its descendants above them. */
export function OverlayHost({ children }: PropsWithChildren) {
  return (
    <ModalCountProvider>
      <SnackbarProvider>
        <ConfirmProvider>
          <Portal.Host>
            <ModalBackground>{children}</ModalBackground>
          </Portal.Host>
        </ConfirmProvider>
      </SnackbarProvider>
    </ModalCountProvider>
  );
}
