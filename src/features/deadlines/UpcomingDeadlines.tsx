import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineKey } from '@/domain/reminder';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { DeadlineCard, OverdueCard } from './DeadlineCards';
import { DeadlineLoadError } from './DeadlineLoadError';
import { selectUpcomingDeadlines, UPCOMING_DAY_COUNT } from './groupDeadlines';
import type { useOpenDeadlines } from './useOpenDeadlines';

export function UpcomingDeadlines({ query }: { query: ReturnType<typeof useOpenDeadlines> }) {
  const { title, seeAll, seeAllLabel } = strings.deadlines.upcoming;
  return (
    <Section
      title={title}
      action={{
        label: seeAll,
        accessibilityLabel: seeAllLabel,
        onPress: () => router.navigate('/deadlines'),
      }}
    >
      {query.isError && <DeadlineLoadError onRetry={() => void query.refetch()} />}
      {query.isSuccess && <DeadlineStrip deadlines={query.data} />}
    </Section>
  );
}

function DeadlineStrip({ deadlines }: { deadlines: OpenDeadline[] }) {
  const today = useToday();
  const { collapsed, listed } = selectUpcomingDeadlines(deadlines);
  const [oldest] = collapsed;

  if (!oldest && listed.length === 0) {
    return (
      <Card>
        <Text variant="secondary">{strings.deadlines.upcoming.none(UPCOMING_DAY_COUNT)}</Text>
      </Card>
    );
  }
  return (
    <FlatList
      horizontal
      data={listed}
      keyExtractor={getDeadlineKey}
      renderItem={({ item }) => <DeadlineCard deadline={item} today={today} />}
      ListHeaderComponent={
        oldest && (
          <OverdueCard overdueCount={collapsed.length} oldestDueOn={oldest.dueOn} today={today} />
        )
      }
      initialNumToRender={4}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.page },
  cards: { paddingHorizontal: spacing.page, gap: 10 },
});
