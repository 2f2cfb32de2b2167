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
import { Text } from '@/ui/Text';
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

export function DeletedBatchCard({ batch, onRestore, onPurge }: Props) {
  const { restore, purge, recentlyDeleted } = strings.deletion;
  const { root, descendantCounts } = batch;
  const title = getRecordTitle(root);

  return (
    <SwipeActionRow
      action={{ label: restore.action, icon: RotateCcw, tone: 'primary', onPress: onRestore }}
    >
      <RowGroup>
        <ListRow
          title={title}
          subtitle={getBatchSubtitle(batch)}
          detail={root.recordType === 'communication' ? root.row.summary : null}
          icon={RECORD_ICONS[root.recordType]}
        >
          {descendantCounts.length > 0 && (
            <Text variant="caption" style={styles.contents}>
              {recentlyDeleted.contents(descendantCounts)}
            </Text>
          )}
        </ListRow>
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
  contents: { marginTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.page,
  },
});
