import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { OpenReminder } from '@/database/reminders';
import { strings } from '@/i18n';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { countRemindersMovedToPast } from './countRemindersMovedToPast';
import { useReminderOverview } from './reminderQueries';

/** Tells the user when an edited due date, from any form, puts a reminder in the past. */
export function useInactiveReminderNotice(): void {
  const reminders = useReminderOverview().data?.reminders;
  const previousReminders = useRef<OpenReminder[]>([]);
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (!reminders) return;
    const count = countRemindersMovedToPast(previousReminders.current, reminders);
    previousReminders.current = reminders;
    if (count === 0) return;
    showSnackbar({
      message: strings.reminders.becameInactive(count),
      action: { label: strings.reminders.view, onPress: () => router.push('/reminders') },
    });
  }, [reminders, showSnackbar]);
}
