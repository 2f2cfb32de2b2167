import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { FailureBanner } from '@/features/archive/FailureBanner';
import { useDependencies } from '@/features/common/DependenciesContext';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { ProgressScreen } from '@/ui/ProgressScreen';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { BackupAdvice } from './BackupAdvice';
import { type Backup, createBackup } from './createBackup';
import { useBackupStatus } from './useBackupStatus';
import { useCancellableTask } from './useCancellableTask';

const text = strings.backup;

export function BackupScreen() {
  const dependencies = useDependencies();
  const status = useBackupStatus();
  const creation = useCancellableTask((options) => createBackup(dependencies, options));
  const sharing = useMutation({
    mutationFn: ({ uri, mimeType }: Backup) => dependencies.shareSheet.shareFile({ uri, mimeType }),
  });
  const backup = creation.result;

  if (creation.percent !== null) {
    return (
      <ProgressScreen
        title={text.creating}
        note={text.progressNote}
        percent={creation.percent}
        onCancel={creation.cancel}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={text.title} onBack={navigateBack} />}
      footer={
        backup ? (
          <Button label={text.shareAgain} onPress={() => sharing.mutate(backup)} />
        ) : (
          <Button label={text.create} onPress={() => creation.start(sharing.mutate)} />
        )
      }
    >
      <FailureBanner
        error={creation.error}
        title={text.failedTitle}
        fallbackMessage={text.failed}
      />
      <FailureBanner
        error={sharing.error}
        title={strings.export.failedTitle}
        fallbackMessage={text.shareFailed}
      />
      <Banner
        tone={status.hasBackup ? 'success' : 'warning'}
        icon={status.hasBackup ? CircleCheck : TriangleAlert}
        title={status.label}
        message={status.hasBackup ? text.checkSaved : text.onlyCopy}
      />
      {backup && backup.missingFileCount > 0 && (
        <Banner tone="warning" icon={FileX} message={text.missingFiles(backup.missingFileCount)} />
      )}
      <BackupAdvice />
      <RowGroup>
        <ListRow
          icon={ArchiveRestore}
          tone="primary"
          title={text.restoreRow}
          subtitle={text.restoreRowDetail}
          onPress={() => router.push('/import')}
        />
      </RowGroup>
    </Screen>
  );
}
