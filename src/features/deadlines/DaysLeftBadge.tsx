import { getDeadlineTone } from '@/domain/deadlineTone';
import { getDaysLeftLabel } from '@/i18n/formatDeadline';
import { Badge } from '@/ui/Badge';

export function DaysLeftBadge({ daysLeft }: { daysLeft: number }) {
  return <Badge label={getDaysLeftLabel(daysLeft)} tone={getDeadlineTone(daysLeft)} />;
}
