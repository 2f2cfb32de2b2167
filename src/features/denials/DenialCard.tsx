import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet, View } from 'react-native';

import type { Denial } from '@/domain/denial';
import { AttachmentRows } from '@/features/attachments/AttachmentRows';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { formatDate, formatShortDate } from '@/i18n/formatDate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { DenialActions } from './DenialActions';
import { DenialWording } from './DenialWording';

const text = strings.denials;

export function DenialCard({ denial, onDelete }: { denial: Denial; onDelete: () => void }) {
  const today = useToday();
  return (
    <Card>
      <View style={styles.line}>
        <Text variant="bodyStrong">{strings.labels.denialReason[denial.reasonCategory]}</Text>
        <Text variant="caption">{formatShortDate(denial.decidedOn, today)}</Text>
      </View>
      <DenialWording wording={denial.originalWording} />
      {denial.appealDeadline && (
        <View style={styles.line}>
          <Text variant="caption">{text.appealBy(formatDate(denial.appealDeadline))}</Text>
          {denial.appealWaivedAt && <Badge label={text.waived} tone="neutral" icon={CalendarOff} />}
        </View>
      )}
      <AttachmentRows owner={{ ownerType: 'denial', ownerId: denial.id }} />
      <DenialActions denial={denial} onDelete={onDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
