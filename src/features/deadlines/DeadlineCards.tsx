import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlinePath } from '@/features/common/getDeadlinePath';
import { strings } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDate';
import { getDeadlineTitle } from '@/i18n/formatDeadline';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { DaysLeftBadge } from './DaysLeftBadge';
import { getDeadlineAccessibilityLabel } from './deadlinePresentation';

export function DeadlineCard({ deadline, today }: { deadline: OpenDeadline; today: CalendarDate }) {
  return (
    <Card
      accessibilityLabel={getDeadlineAccessibilityLabel(deadline, today)}
      onPress={() => router.push(getDeadlinePath(deadline))}
      style={styles.card}
    >
      <View style={styles.badgeLine}>
        <DaysLeftBadge daysLeft={deadline.daysLeft} />
        {deadline.patientName ? (
          <Text variant="caption" numberOfLines={1} style={styles.truncated}>
            {deadline.patientName}
          </Text>
        ) : null}
      </View>
      <View>
        <Text variant="cardTitle">{getDeadlineTitle(deadline)}</Text>
        <View style={styles.dateLine}>
          <Text variant="secondary" numberOfLines={1} style={styles.truncated}>
            {deadline.treatmentName}
          </Text>
          <Text
            variant="secondary"
            style={styles.date}
          >{`\u00a0· ${formatShortDate(deadline.dueOn, today)}`}</Text>
        </View>
      </View>
    </Card>
  );
}

interface OverdueCardProps {
  overdueCount: number;
  oldestDueOn: CalendarDate;
  today: CalendarDate;
}

export function OverdueCard({ overdueCount, oldestDueOn, today }: OverdueCardProps) {
  const { upcoming } = strings.deadlines;
  return (
    <Card onPress={() => router.navigate('/deadlines')} style={styles.card}>
      <Badge label={upcoming.overdueCount(overdueCount)} tone="error" />
      <View>
        <Text variant="cardTitle">{upcoming.overdueTitle}</Text>
        <Text variant="secondary">{upcoming.oldest(formatShortDate(oldestDueOn, today))}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: 206, maxWidth: 270, padding: 14, gap: 10 },
  badgeLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  dateLine: { flexDirection: 'row', marginTop: 1 },
  date: { flexShrink: 0 },
  truncated: { flexShrink: 1 },
});
