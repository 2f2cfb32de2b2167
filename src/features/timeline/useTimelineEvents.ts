import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listTimelinePage, type TimelinePage } from '@/database/timeline';
import { parseSearchTerms } from '@/domain/searchText';
import type { TimelineCursor, TimelineFilter } from '@/domain/timelineEvent';
import { useDependencies } from '@/features/common/DependenciesContext';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';

// A page carries its search text, because it stays on screen while the next search runs.
type SearchedPage = TimelinePage & Pick<TimelineFilter, 'searchText'>;

function joinPages({ pages }: InfiniteData<SearchedPage>) {
  return {
    events: pages.flatMap(({ events }) => events),
    terms: parseSearchTerms(pages[0]?.searchText ?? ''),
  };
}

/** Each filter has its own query key, so the result of an earlier one never replaces a later. */
export function useTimelineEvents(filter: TimelineFilter) {
  const { database } = useDependencies();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'timeline', filter],
    initialPageParam: null as TimelineCursor | null,
    queryFn: ({ pageParam, signal }) =>
      database.read(async (session): Promise<SearchedPage> => {
        // A search that was replaced while it waited in the queue would only delay its successor.
        if (signal.aborted) throw new Error('The timeline query was aborted');
        const page = await listTimelinePage(session, filter, pageParam);
        return { ...page, searchText: filter.searchText };
      }),
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
}
