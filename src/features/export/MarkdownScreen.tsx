import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTreatments } from '@/database/treatments';
import { FailureBanner } from '@/features/archive/FailureBanner';
import { useDependencies } from '@/features/common/DependenciesContext';
import { navigateBack } from '@/features/common/routes';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SelectField } from '@/ui/SelectField';
import { spacing } from '@/ui/tokens';

import { shareMarkdown } from './exportFiles';
import { createMarkdownBlocks } from './markdown/createMarkdownBlocks';
import { MarkdownPreview } from './MarkdownPreview';

const ALL_RECORDS = 'all';
const text = strings.export;

export function MarkdownScreen({ initialTreatmentId }: { initialTreatmentId?: string }) {
  const dependencies = useDependencies();
  const [scope, setScope] = useState(initialTreatmentId ?? ALL_RECORDS);
  const query = useDatabaseQuery(['markdown', scope], async (session) => {
    const treatments = await listTreatments(session);
    const treatment = treatments.find(({ id }) => id === scope);
    return { treatments, treatment, blocks: await createMarkdownBlocks(session, treatment?.id) };
  });
  const sharing = useMutation({
    mutationFn: ({ blocks, treatment }: NonNullable<typeof query.data>) =>
      shareMarkdown(dependencies, blocks, treatment?.name),
  });
  const header = <ScreenHeader title={text.markdown} onBack={navigateBack} />;
  const content = query.data;

  if (!content || content.treatments.length === 0) {
    return (
      <Screen header={header}>
        {query.isPending && <LoadingState />}
        {query.isError && <ErrorState onRetry={query.refetch} />}
        {query.isSuccess && <EmptyState title={text.emptyTitle} message={text.emptyMessage} />}
      </Screen>
    );
  }

  const treatmentOptions = content.treatments.map(({ id, name, patientName }) => ({
    value: id,
    label: name,
    description: patientName ?? undefined,
  }));

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          icon={Share}
          label={text.shareMarkdown}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(content)}
        />
      }
    >
      <View style={styles.content}>
        <FailureBanner
          error={sharing.error}
          title={text.failedTitle}
          fallbackMessage={text.failed}
        />
        <SelectField
          label={text.scope}
          options={[{ value: ALL_RECORDS, label: text.allRecords }, ...treatmentOptions]}
          value={content.treatment?.id ?? ALL_RECORDS}
          onChange={setScope}
        />
        <MarkdownPreview blocks={content.blocks} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    gap: spacing.md,
  },
});
