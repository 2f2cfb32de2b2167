import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';

import type { OutcomeCounts } from '@/features/archive/planImport';
import { navigateBack } from '@/features/common/navigateBack';
import { ReminderProblemBanner } from '@/features/reminders/ReminderProblemBanner';
import { useReminderOverview } from '@/features/reminders/reminderQueries';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import type { ImportPreview } from './importFile';
import { OutcomeRows } from './OutcomeRows';

const text = strings.archive;

interface Props {
  preview: ImportPreview;
  counts: OutcomeCounts;
}

export function ImportSummary({ preview, counts }: Props) {
  const { file, missingFileCount, restorableFiles } = preview;
  // The setting and the permission are not in the file, so a new phone has neither.
  const reminderProblem = useReminderOverview().data?.problem;
  const title = file.backupIndex ? text.restoredTitle : text.importedTitle;

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={navigateBack} />}
      footer={<Button label={text.openTimeline} onPress={() => router.dismissTo('/')} />}
    >
      <Banner tone="success" icon={CircleCheck} message={text.saved} />
      {missingFileCount > 0 && (
        <Banner
          tone="warning"
          icon={FileX}
          title={text.missingFilesTitle(missingFileCount)}
          message={text.missingFiles}
        />
      )}
      {reminderProblem && <ReminderProblemBanner problem={reminderProblem} />}
      <OutcomeRows
        title={text.summarySection}
        labels={text.summaryOutcomes}
        counts={counts}
        fileCount={restorableFiles.length}
      />
    </Screen>
  );
}
