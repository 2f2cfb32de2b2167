import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteReminder, type ReminderKey } from '@/database/reminders';
import { useDependencies } from '@/features/common/DependenciesContext';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { strings } from '@/i18n';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { loadReminderOverview } from './loadReminderOverview';
import { addReminder, setRemindersEnabled } from './reminderActions';

export function useReminderOverview() {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'reminders'],
    queryFn: () => loadReminderOverview(dependencies),
  });
}

function useReminderMutation<Variables>(mutationFn: (variables: Variables) => Promise<void>) {
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn,
    onError: () => showSnackbar({ message: strings.reminders.saveFailed }),
  });
}

export function useAddReminder() {
  const dependencies = useDependencies();
  return useReminderMutation((key: ReminderKey) => addReminder(dependencies, key));
}

export function useRemoveReminder() {
  const { database } = useDependencies();
  return useReminderMutation((key: ReminderKey) =>
    database.write((session) => deleteReminder(session, key)),
  );
}

export function useSetRemindersEnabled() {
  const dependencies = useDependencies();
  return useReminderMutation((isEnabled: boolean) => setRemindersEnabled(dependencies, isEnabled));
}
