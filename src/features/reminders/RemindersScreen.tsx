import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import type { OpenReminder } from '@/database/reminders';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineKey } from '@/domain/reminder';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { DeadlineReminderCard } from './DeadlineReminderCard';
import { filterReminders } from './filterReminders';
import { ReminderProblemBanner } from './ReminderProblemBanner';
import { useAddReminder, useReminderOverview, useRemoveReminder } from './reminderQueries';
import { RemindersSwitchRow } from './RemindersSwitchRow';

export function RemindersScreen() {
  return (
    <Screen header={<ScreenHeader title={strings.reminders.title} onBack={navigateBack} />}>
      <RowGroup>
        <RemindersSwitchRow />
      </RowGroup>
      <ReminderList />
    </Screen>
  );
}

function listDeadlines(reminders: OpenReminder[]): OpenDeadline[] {
  const deadlinesByKey = new Map(
    reminders.map(({ deadline }) => [getDeadlineKey(deadline), deadline]),
  );
  return [...deadlinesByKey.values()].sort((a, b) => a.daysLeft - b.daysLeft);
}

function ReminderList() {
  const { data, isError, refetch } = useReminderOverview();
  const addReminder = useAddReminder();
  const removeReminder = useRemoveReminder();
  const showSnackbar = useSnackbar();

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!data) return <LoadingState />;

  function removeWithUndo(reminder: OpenReminder) {
    const undo = { label: strings.common.undo, onPress: () => addReminder.mutate(reminder) };
    removeReminder.mutate(reminder, {
      onSuccess: () =>
        showSnackbar({
          message: strings.reminders.removed,
          action: reminder.isPast ? undefined : undo,
        }),
    });
  }

  const { title, message, action } = strings.reminders.empty;
  return (
    <>
      {data.problem && <ReminderProblemBanner problem={data.problem} />}
      {listDeadlines(data.reminders).map((deadline) => (
        <DeadlineReminderCard
          key={getDeadlineKey(deadline)}
          deadline={deadline}
          reminders={filterReminders(data.reminders, deadline)}
          onRemove={removeWithUndo}
        />
      ))}
      {data.reminders.length === 0 && (
        <EmptyState
          icon={Bell}
          title={title}
          message={message}
          action={{ label: action, onPress: () => router.dismissTo('/deadlines') }}
        />
      )}
    </>
  );
}
