import { router, useScrollToTop } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { listTreatments, type TreatmentSummary } from '@/database/treatments';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { spacing } from '@/ui/tokens';
import { useTabBarInset } from '@/ui/useTabBarInset';

import { TreatmentRow } from './TreatmentRow';

export function TreatmentListScreen() {
  const query = useDatabaseQuery(['treatments'], listTreatments);
  const eyebrow = query.data?.length ? strings.treatments.treatmentCount(query.data.length) : null;

  return (
    <Screen
      header={<ScreenHeader title={strings.treatments.title} eyebrow={eyebrow} />}
      isScrollable={false}
    >
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && <TreatmentList treatments={query.data} />}
    </Screen>
  );
}

function TreatmentList({ treatments }: { treatments: TreatmentSummary[] }) {
  const paddingBottom = useTabBarInset();
  const listRef = useRef<FlatList<TreatmentSummary>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={treatments}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TreatmentRow treatment={item} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={
        <EmptyState
          {...strings.treatments.empty}
          action={{
            label: strings.treatments.add,
            icon: Plus,
            onPress: () => router.push('/treatment/new'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
