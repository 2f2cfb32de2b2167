import Bell from 'lucide-react-native/icons/bell';

import { REMINDER_TIME } from '@/domain/reminder';
import { useSettings } from '@/features/common/useSettings';
import { strings } from '@/i18n';
import { formatTime } from '@/i18n/formatDate';
import { SwitchRow } from '@/ui/SwitchRow';

import { useSetRemindersEnabled } from './reminderQueries';

export function RemindersSwitchRow() {
  const { remindersEnabled } = useSettings();
  const { mutate, isPending, variables } = useSetRemindersEnabled();

  return (
    <SwitchRow
      icon={Bell}
      title={strings.reminders.switchTitle}
      subtitle={strings.reminders.switchSubtitle(formatTime(REMINDER_TIME))}
      // Keeps the new position while the permission prompt is showing.
      value={isPending ? variables : remindersEnabled}
      onChange={(isEnabled) => mutate(isEnabled)}
    />
  );
}
