import CircleX from 'lucide-react-native/icons/circle-x';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pill from 'lucide-react-native/icons/pill';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import type { DeletedBatch } from '@/database/deletionList';
import { getDeadlineTone } from '@/domain/deadlineTone';
import type { RecordType } from '@/domain/record';
import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { TextLink } from '@/ui/TextLink';
import { spacing } from '@/ui/tokens';

import { getBatchSubtitle, getRecordTitle } from './batchPresentation';
import { SwipeActionRow } from './SwipeActionRow';

const RECORD_ICONS: Record<RecordType, IconComponent> = {
  treatment: Pill,
  request: Send,
  denial: CircleX,
  case: Scale,
  communication: MessageSquare,
  reference: Hash,
  attachment: Paperclip,
};

interface Props {
  batch: DeletedBatch;
  onRestore: () => void;
  onPurge: () => void;
}

function getBatchDetail({ root, descendantCounts }: DeletedBatch): string | null {
  if (root.recordType === 'communication') return root.row.summary;
  if (descendantCounts.length === 0) return null;
  return strings.deletion.recentlyDeleted.contents(descendantCounts);
}

export function DeletedBatchCard({ batch, onRestore, onPurge }: Props) {
  const { restore, purge, recentlyDeleted } = strings.deletion;
  const title = getRecordTitle(batch.root);

  return (
    <SwipeActionRow
      action={{ label: restore.action, icon: RotateCcw, tone: 'primary', onPress: onRestore }}
    >
      <RowGroup>
        <ListRow
          title={title}
          subtitle={getBatchSubtitle(batch)}
          detail={getBatchDetail(batch)}
          icon={RECORD_ICONS[batch.root.recordType]}
        />
        <View style={styles.footer}>
          <Badge
            label={recentlyDeleted.daysLeft(batch.daysLeft)}
            tone={getDeadlineTone(batch.daysLeft)}
          />
          <View style={styles.actions}>
            <TextLink
              label={purge.action}
              accessibilityLabel={purge.actionFor(title)}
              color="error"
              onPress={onPurge}
            />
            <TextLink
              label={restore.action}
              accessibilityLabel={restore.actionFor(title)}
              onPress={onRestore}
            />
          </View>
        </View>
      </RowGroup>
    </SwipeActionRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.page },
});
