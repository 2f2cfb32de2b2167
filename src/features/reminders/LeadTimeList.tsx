import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';

import type { OpenReminder } from '@/database/reminders';
import type { OpenDeadline } from '@/domain/deadline';
import { getFireTime, type LeadDays, listLeadDays } from '@/domain/reminder';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Badge } from '@/ui/Badge';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { formatFireTime } from './formatReminder';
import { useAddReminder, useRemoveReminder } from './reminderQueries';

interface Props {
  deadline: OpenDeadline;
  /** The reminders that `deadline` already has. */
  reminders: OpenReminder[];
}

export function LeadTimeList({ deadline, reminders }: Props) {
  const { clock } = useServices();
  const today = useToday();
  const addReminder = useAddReminder();
  const removeReminder = useRemoveReminder();
  const currentTime = { now: clock.getNow().toISOString(), timeZone: clock.getTimeZone() };

  function renderRow(leadDays: LeadDays) {
    const reminder = reminders.find((candidate) => candidate.leadDays === leadDays);
    const fireTime = getFireTime(deadline.dueOn, leadDays, currentTime);

    function toggleReminder() {
      playSelectionHaptic();
      (reminder ? removeReminder : addReminder).mutate({ deadline, leadDays });
    }

    return (
      <ListRow
        key={leadDays}
        role="checkbox"
        aria-checked={Boolean(reminder)}
        title={strings.reminders.leadTime(leadDays)}
        subtitle={formatFireTime(fireTime, today)}
        leading={
          <Icon
            icon={reminder ? SquareCheckBig : Square}
            color={reminder ? 'primary' : 'textTertiary'}
            size={22}
          />
        }
        trailing={reminder && !reminder.active && <Badge label={strings.reminders.inactive} />}
        hasChevron={false}
        isDisabled={fireTime.isPast && !reminder}
        onPress={toggleReminder}
      />
    );
  }

  return <RowGroup>{listLeadDays(deadline.kind).map(renderRow)}</RowGroup>;
}
