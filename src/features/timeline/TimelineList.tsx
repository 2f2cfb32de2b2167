import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import type { TimelineEvent } from '@/domain/timelineEvent';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { spacing } from '@/ui/tokens';
import { useTabBarInset } from '@/ui/useTabBarInset';

import { TimelineRow } from './TimelineRow';
import type { useTimelineEvents } from './useTimelineEvents';

type EventsQuery = ReturnType<typeof useTimelineEvents>;

interface Props {
  query: EventsQuery;
  header: ReactElement;
  noResults: ReactElement;
}

function getMonthKey(event: TimelineEvent | undefined) {
  return event?.date.slice(0, 'YYYY-MM'.length);
}

export function TimelineList({ query, header, noResults }: Props) {
  const listRef = useRef<FlatList<TimelineEvent>>(null);
  useScrollToTop(listRef);
  const paddingBottom = useTabBarInset();
  const hasFailed = query.isError && !query.isFetchNextPageError;
  const { events = [], terms = [] } = hasFailed ? {} : (query.data ?? {});
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;

  function renderEvent({ item, index }: ListRenderItemInfo<TimelineEvent>) {
    return (
      <TimelineRow
        event={item}
        terms={terms}
        isFirstOfMonth={getMonthKey(item) !== getMonthKey(events[index - 1])}
        isLast={index === events.length - 1}
      />
    );
  }

  function renderEmptyState() {
    if (hasFailed) return <ErrorState onRetry={() => void query.refetch()} />;
    return query.isPending || query.isPlaceholderData ? <LoadingState /> : noResults;
  }

  return (
    <FlatList
      ref={listRef}
      testID="timeline"
      data={events}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      renderItem={renderEvent}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={hasFailed ? null : <NextPageStatus query={query} />}
      onEndReached={canLoadMore ? () => void query.fetchNextPage() : undefined}
      onEndReachedThreshold={1.5}
      // On Android, clipping the header takes the focus from its search field.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function NextPageStatus({ query }: { query: EventsQuery }) {
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Banner
        tone="error"
        message={strings.timeline.earlierEventsFailed}
        action={{ label: strings.ui.retry, onPress: () => void query.fetchNextPage() }}
      />
    );
  }
  return query.hasNextPage ? <LoadingState /> : null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingTop: spacing.md },
});
