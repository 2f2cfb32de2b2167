import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureBanner } from '@/features/archive/FailureBanner';
import { useDependencies } from '@/features/common/DependenciesContext';
import { listTreatmentOptions } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SelectField } from '@/ui/SelectField';
import { spacing } from '@/ui/tokens';

import { shareMarkdown } from './exportFiles';
import { MarkdownPreview } from './MarkdownPreview';
import { type MarkdownExport, useMarkdown } from './useMarkdown';

const ALL_RECORDS = 'all';
const text = strings.export;

export function MarkdownScreen({ initialTreatmentId }: { initialTreatmentId?: string }) {
  const [scope, setScope] = useState(initialTreatmentId ?? ALL_RECORDS);
  const query = useMarkdown(scope);

  return (
    <QueryScreen query={query} title={text.markdown}>
      {(markdown) => <MarkdownContent {...markdown} onChangeScope={setScope} />}
    </QueryScreen>
  );
}

interface ContentProps extends MarkdownExport {
  onChangeScope: (scope: string) => void;
}

function MarkdownContent({ treatments, treatment, blocks, onChangeScope }: ContentProps) {
  const dependencies = useDependencies();
  const sharing = useMutation({
    mutationFn: () => shareMarkdown(dependencies, blocks, treatment?.name),
  });
  const header = <ScreenHeader title={text.markdown} onBack={navigateBack} />;

  if (treatments.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState title={text.emptyTitle} message={text.emptyMessage} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          icon={Share}
          label={text.shareMarkdown}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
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
          options={[
            { value: ALL_RECORDS, label: text.allRecords },
            ...listTreatmentOptions(treatments),
          ]}
          value={treatment?.id ?? ALL_RECORDS}
          onChange={onChangeScope}
        />
        <MarkdownPreview blocks={blocks} />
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
