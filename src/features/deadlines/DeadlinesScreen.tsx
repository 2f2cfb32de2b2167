import { router, useScrollToTop } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineKey } from '@/domain/reminder';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { LoadingState } from '@/ui/LoadingState';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/tokens';
import { useTabBarInset } from '@/ui/useTabBarInset';

import { DeadlineRow } from './DeadlineRow';
import { groupDeadlines } from './groupDeadlines';
import { useOpenDeadlines } from './useOpenDeadlines';

export function DeadlinesScreen() {
  const query = useOpenDeadlines();
  const header = (
    <ScreenHeader
      title={strings.deadlines.title}
      eyebrow={query.data?.length ? strings.deadlines.openCount(query.data.length) : null}
      actions={
        <IconButton
          icon={Bell}
          label={strings.deadlines.reminders}
          onPress={() => router.push('/reminders')}
        />
      }
    />
  );

  return (
    <Screen header={header} isScrollable={!query.isSuccess} hasTabBar>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && <DeadlineList deadlines={query.data} />}
    </Screen>
  );
}

function DeadlineList({ deadlines }: { deadlines: OpenDeadline[] }) {
  const today = useToday();
  const paddingBottom = useTabBarInset();
  const listRef = useRef<SectionList<OpenDeadline>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      sections={groupDeadlines(deadlines)}
      keyExtractor={getDeadlineKey}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <DeadlineRow deadline={item} today={today} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={
        <EmptyState icon={CalendarCheck} tone="success" {...strings.deadlines.empty} />
      }
      ListFooterComponent={
        <RowGroup>
          <ListRow
            icon={BookOpen}
            {...strings.deadlines.reference}
            onPress={() => router.push('/deadline-reference')}
          />
        </RowGroup>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
  sectionHeader: { paddingVertical: 10 },
  row: { paddingBottom: 10 },
  footer: { paddingTop: spacing.lg },
});
