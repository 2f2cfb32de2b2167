import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';

import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { updateSettings } from '@/services/settings';
import { Button } from '@/ui/Button';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useSnackbar } from '@/ui/SnackbarProvider';

export function DamagedDatabaseScreen({ onRetry }: { onRetry: () => void }) {
  const { databaseFile, keyValueStore } = useServices();
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();
  const text = strings.startup.damaged;

  async function startNewDatabase(): Promise<void> {
    const isConfirmed = await confirm({
      title: text.confirmTitle,
      message: text.confirmMessage,
      confirmLabel: text.confirmAction,
    });
    if (!isConfirmed) return;
    try {
      await updateSettings(keyValueStore, { isRestorePending: true });
      await databaseFile.keepAsDamagedCopy();
      onRetry();
    } catch {
      showSnackbar({ message: text.failed });
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button label={text.action} onPress={startNewDatabase} />
          <Button label={strings.ui.retry} variant="secondary" onPress={onRetry} />
        </>
      }
    >
      <EmptyState
        icon={FileExclamationPoint}
        tone="error"
        title={text.title}
        message={text.message}
      />
    </Screen>
  );
}
