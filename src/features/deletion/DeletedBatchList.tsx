import { FlatList, StyleSheet } from 'react-native';

import type { DeletedBatch } from '@/database/deletionList';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useBottomInset } from '@/ui/useBottomInset';

import { DeletedBatchCard } from './DeletedBatchCard';
import { usePurgeBatches } from './usePurgeBatches';
import { useRestoreBatch } from './useRestoreBatch';

export function DeletedBatchList({ batches }: { batches: DeletedBatch[] }) {
  const restoreBatch = useRestoreBatch(batches);
  const { purgeBatch, purgeAllBatches } = usePurgeBatches(batches);
  const paddingBottom = useBottomInset();

  return (
    <FlatList
      data={batches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <DeletedBatchCard
          batch={item}
          onRestore={() => restoreBatch(item)}
          onPurge={() => purgeBatch(item)}
        />
      )}
      ListHeaderComponent={
        <Text variant="secondary">{strings.deletion.recentlyDeleted.explanation}</Text>
      }
      ListFooterComponent={
        batches.length > 1 ? (
          <Button
            label={strings.deletion.purge.allAction}
            variant="destructive"
            onPress={purgeAllBatches}
            style={styles.purgeAllButton}
          />
        ) : null
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, gap: spacing.md },
  purgeAllButton: { marginTop: spacing.sm },
});
