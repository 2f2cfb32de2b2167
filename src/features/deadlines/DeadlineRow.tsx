import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlinePath } from '@/features/common/getDeadlinePath';
import { ReminderButton } from '@/features/reminders/ReminderButton';
import { getDeadlineTitle } from '@/i18n/formatDeadline';
import { joinDetails } from '@/i18n/joinDetails';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { DaysLeftBadge } from './DaysLeftBadge';
import { getDeadlineAccessibilityLabel, getDueDateLine } from './deadlinePresentation';

interface Props {
  deadline: OpenDeadline;
  today: CalendarDate;
}

/** Memoized, because `useScrollToTop` renders the list again on every navigation. */
export const DeadlineRow = memo(function DeadlineRow({ deadline, today }: Props) {
  return (
    <RowGroup>
      <ListRow
        title={getDeadlineTitle(deadline)}
        badge={<DaysLeftBadge daysLeft={deadline.daysLeft} />}
        accessibilityLabel={getDeadlineAccessibilityLabel(deadline, today)}
        accessory={<ReminderButton deadline={deadline} />}
        onPress={() => router.push(getDeadlinePath(deadline))}
      >
        <View style={styles.details}>
          <Text variant="secondary" color="textPrimary" numberOfLines={3}>
            {joinDetails(deadline.treatmentName, deadline.patientName)}
          </Text>
          <Text variant="secondary">{getDueDateLine(deadline, today)}</Text>
        </View>
      </ListRow>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  details: { marginTop: spacing.xs },
});
