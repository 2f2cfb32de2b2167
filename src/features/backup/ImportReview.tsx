import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';

import { getCalendarDate } from '@/domain/calendarDate';
import { FailureBanner } from '@/features/archive/FailureBanner';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { TextLink } from '@/ui/TextLink';

import type { ImportPreview } from './importFile';
import { OutcomeRows } from './OutcomeRows';

const text = strings.archive;

interface Props {
  preview: ImportPreview;
  error: Error | null;
  onConfirm: () => void;
  onChooseFile: () => void;
}

export function ImportReview({ preview, error, onConfirm, onChooseFile }: Props) {
  const { clock } = useServices();
  const { file, hasChanges, missingFileCount } = preview;
  const isBackup = file.backupIndex !== null;
  const { exportedAt } = file.archive;
  const eyebrow =
    exportedAt && text.createdOn(formatDate(getCalendarDate(exportedAt, clock.getTimeZone())));
  const confirmLabel = isBackup ? text.restoreAction : text.importAction;

  return (
    <Screen
      header={
        <ScreenHeader
          title={isBackup ? text.backupKind : text.archiveKind}
          eyebrow={eyebrow ?? undefined}
          onBack={navigateBack}
        />
      }
      footer={
        hasChanges ? (
          <Button label={confirmLabel} onPress={onConfirm} />
        ) : (
          <Button label={text.done} onPress={navigateBack} />
        )
      }
    >
      <FailureBanner error={error} title={text.failedTitle} fallbackMessage={text.failed} />
      {!hasChanges && <Banner tone="success" icon={CircleCheck} message={text.noChanges} />}
      {hasChanges && (!isBackup || missingFileCount > 0) && (
        <Banner
          tone="warning"
          icon={FileX}
          title={isBackup ? text.notInBackupTitle : text.noAttachmentsTitle}
          message={missingFileCount > 0 ? text.willBeMissing(missingFileCount) : text.noAttachments}
        />
      )}
      <OutcomeRows
        title={text.previewSection}
        labels={text.previewOutcomes}
        counts={preview.counts}
        fileCount={preview.restorableFiles.length}
      />
      <View style={styles.link}>
        <TextLink label={text.chooseAnotherFile} onPress={onChooseFile} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { alignItems: 'center' } });
