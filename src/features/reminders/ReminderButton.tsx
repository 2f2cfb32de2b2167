import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';

import type { OpenReminder } from '@/database/reminders';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineTone } from '@/domain/deadlineTone';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { IconButton } from '@/ui/IconButton';
import { toneColors } from '@/ui/tokens';
import { useDisclosure } from '@/ui/useDisclosure';

import { filterReminders } from './filterReminders';
import { formatDeadlineLabel } from './formatReminder';
import { useReminderOverview } from './reminderQueries';
import { ReminderSheet } from './ReminderSheet';

const APPEARANCES = {
  none: { icon: BellPlus, formatLabel: strings.reminders.setReminderFor },
  active: { icon: BellRing, formatLabel: strings.reminders.changeRemindersFor },
  inactive: { icon: BellOff, formatLabel: strings.reminders.changeInactiveRemindersFor },
};

function getState(reminders: OpenReminder[]): keyof typeof APPEARANCES {
  if (reminders.length === 0) return 'none';
  return reminders.some((reminder) => reminder.active) ? 'active' : 'inactive';
}

export function ReminderButton({ deadline }: { deadline: OpenDeadline }) {
  const today = useToday();
  const sheet = useDisclosure();
  const { data } = useReminderOverview();
  const state = getState(filterReminders(data?.reminders ?? [], deadline));
  const { icon, formatLabel } = APPEARANCES[state];
  const tone = state === 'active' ? 'primary' : getDeadlineTone(deadline.daysLeft);

  return (
    <>
      <IconButton
        icon={icon}
        label={formatLabel(formatDeadlineLabel(deadline, today))}
        variant="filled"
        color={toneColors[tone].foreground}
        onPress={sheet.open}
      />
      <ReminderSheet deadlines={[deadline]} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
