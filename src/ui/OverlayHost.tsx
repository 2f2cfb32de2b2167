import type { PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmationProvider } from './ConfirmationProvider';
import { ModalBackground, ModalCountProvider } from './ModalCountProvider';
import { SnackbarProvider } from './SnackbarProvider';

/** Renders the sheets, dialogs and snackbars of its descendants above them. */
export function OverlayHost({ children }: PropsWithChildren) {
  return (
    <ModalCountProvider>
      <SnackbarProvider>
        <ConfirmationProvider>
          <Portal.Host>
            <ModalBackground>{children}</ModalBackground>
          </Portal.Host>
        </ConfirmationProvider>
      </SnackbarProvider>
    </ModalCountProvider>
  );
}
