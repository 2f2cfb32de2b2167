import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { OpenReminder } from '@/database/reminders';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineTone } from '@/domain/deadlineTone';
import { getDeadlinePath } from '@/features/common/getDeadlinePath';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDate';
import { getDeadlineTitle } from '@/i18n/formatDeadline';
import { joinDetails } from '@/i18n/joinDetails';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { formatDeadlineLabel, formatFireTime } from './formatReminder';

interface Props {
  deadline: OpenDeadline;
  reminders: OpenReminder[];
  onRemove: (reminder: OpenReminder) => void;
}

export function DeadlineReminderCard({ deadline, reminders, onRemove }: Props) {
  const today = useToday();
  const deadlineLabel = formatDeadlineLabel(deadline, today);

  function renderReminder(reminder: OpenReminder) {
    const leadTime = strings.reminders.leadTime(reminder.leadDays);
    return (
      <ListRow
        key={reminder.id}
        title={leadTime}
        subtitle={joinDetails(
          reminder.active ? null : strings.reminders.inactive,
          formatFireTime(reminder, today),
        )}
        leading={
          <View style={styles.bell}>
            <Icon
              icon={reminder.active ? BellRing : BellOff}
              color={reminder.active ? 'primary' : 'textTertiary'}
            />
          </View>
        }
        accessory={
          <IconButton
            icon={X}
            variant="plain"
            color="textTertiary"
            label={strings.reminders.removeReminder(leadTime, deadlineLabel)}
            onPress={() => onRemove(reminder)}
          />
        }
      />
    );
  }

  return (
    <RowGroup>
      <ListRow
        icon={CalendarClock}
        tone={getDeadlineTone(deadline.daysLeft)}
        title={getDeadlineTitle(deadline)}
        subtitle={joinDetails(
          formatShortDate(deadline.dueOn, today),
          deadline.treatmentName,
          deadline.patientName,
        )}
        onPress={() => router.push(getDeadlinePath(deadline))}
      />
      {reminders.map(renderReminder)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // As wide as the icon tile of the deadline's row, so that the text lines up.
  bell: { width: 40, alignItems: 'center' },
});
