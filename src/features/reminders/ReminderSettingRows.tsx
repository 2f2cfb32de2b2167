import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { StyleSheet } from 'react-native';

import { strings } from '@/i18n';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

import type { ReminderOverview } from './loadReminderOverview';
import { useReminderOverview } from './reminderQueries';
import { RemindersSwitchRow } from './RemindersSwitchRow';

function describeOverview({ reminders, problem }: ReminderOverview): string {
  return problem
    ? strings.reminders.problems[problem].title
    : strings.reminders.reminderCount(reminders.filter(({ active }) => active).length);
}

/** Two rows for a `RowGroup`, which draws hairlines only between its direct children. */
export function ReminderSettingRows() {
  const { data } = useReminderOverview();

  return (
    <>
      <RemindersSwitchRow />
      <Divider style={styles.divider} />
      <ListRow
        icon={AlarmClock}
        tone={data?.problem ? 'warning' : undefined}
        title={strings.reminders.listRowTitle}
        subtitle={data && describeOverview(data)}
        onPress={() => router.push('/reminders')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.lg },
});
