import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteReminder, type ReminderKey } from '@/database/reminders';
import { useDependencies } from '@/features/common/DependenciesContext';
import { getSaveErrorMessage } from '@/features/common/getSaveErrorMessage';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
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
    onError: (error) => showSnackbar({ message: getSaveErrorMessage(error) }),
  });
}

export function useAddReminder() {
  const dependencies = useDependencies();
  return useReminderMutation((key: ReminderKey) => addReminder(dependencies, key));
}

export function useRemoveReminder() {
  return useDatabaseMutation(deleteReminder);
}

export function useSetRemindersEnabled() {
  const dependencies = useDependencies();
  return useReminderMutation((isEnabled: boolean) => setRemindersEnabled(dependencies, isEnabled));
}
