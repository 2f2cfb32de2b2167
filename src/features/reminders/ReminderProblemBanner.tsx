import BellOff from 'lucide-react-native/icons/bell-off';

import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';

import type { ReminderProblem } from './loadReminderOverview';
import { useSetRemindersEnabled } from './reminderQueries';

export function ReminderProblemBanner({ problem }: { problem: ReminderProblem }) {
  const { notifications } = useServices();
  const setRemindersEnabled = useSetRemindersEnabled();
  const { title, message, action } = strings.reminders.problems[problem];

  function resolveProblem() {
    if (problem === 'permission') void notifications.openSettings();
    // Also the retry: every mutation is followed by a reconciliation.
    else setRemindersEnabled.mutate(true);
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={title}
      message={message}
      action={{ label: action, onPress: resolveProblem }}
    />
  );
}
