import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTreatments, type TreatmentSummary } from '@/database/treatments';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { useToday } from '@/features/common/useToday';
import { UpcomingDeadlines } from '@/features/deadlines/UpcomingDeadlines';
import { useOpenDeadlines } from '@/features/deadlines/useOpenDeadlines';
import { strings } from '@/i18n';
import { formatWeekdayDate } from '@/i18n/formatDate';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { IconButton } from '@/ui/IconButton';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { spacing } from '@/ui/tokens';

import { type FilterSelection, hasSelection, resolveSelection } from './filterSelection';
import { NoResults } from './NoResults';
import { TimelineFilters } from './TimelineFilters';
import { TimelineList } from './TimelineList';
import { TimelineSearchField } from './TimelineSearchField';
import { useTimelineEvents } from './useTimelineEvents';

export function TimelineScreen() {
  const query = useDatabaseQuery(['treatments'], listTreatments);
  const treatments = query.isSuccess ? query.data : [];
  const { title, message, action } = strings.timeline.empty;

  return (
    <Screen header={<TimelineHeader />} isScrollable={treatments.length === 0} hasTabBar>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
      {treatments.length > 0 && <TimelineContent treatments={treatments} />}
      {query.isSuccess && treatments.length === 0 && (
        <EmptyState
          title={title}
          message={message}
          action={{ label: action, icon: Plus, onPress: () => router.push('/treatment/new') }}
        />
      )}
    </Screen>
  );
}

function TimelineHeader() {
  const today = useToday();
  return (
    <ScreenHeader
      title={strings.timeline.title}
      eyebrow={formatWeekdayDate(today, today)}
      actions={
        <IconButton
          icon={Settings}
          label={strings.timeline.settings}
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
}

function TimelineContent({ treatments }: { treatments: TreatmentSummary[] }) {
  const [searchText, setSearchText] = useState('');
  const [chosenSelection, setChosenSelection] = useState<FilterSelection>({});
  const selection = resolveSelection(chosenSelection, treatments);
  const deadlinesQuery = useOpenDeadlines();
  const eventsQuery = useTimelineEvents({ ...selection, searchText });
  const isSearching = searchText !== '';

  // The strip is above the search field, which would move if the strip appeared after it.
  if (deadlinesQuery.isPending) return <LoadingState />;
  return (
    <TimelineList
      query={eventsQuery}
      header={
        <View style={styles.header}>
          {/* Search results need the space above the keyboard. */}
          {!isSearching && <UpcomingDeadlines query={deadlinesQuery} />}
          <View style={styles.controls}>
            <TimelineSearchField onSearch={setSearchText} />
            <TimelineFilters
              treatments={treatments}
              selection={selection}
              onChange={setChosenSelection}
            />
          </View>
        </View>
      }
      noResults={
        <NoResults
          isSearching={isSearching}
          isFiltered={hasSelection(selection)}
          onClearFilters={() => setChosenSelection({})}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.page, paddingBottom: spacing.lg },
  controls: { gap: 6 },
});
