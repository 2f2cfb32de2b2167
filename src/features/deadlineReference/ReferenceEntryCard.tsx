import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import type { ReferenceEntry } from './referenceEntries';

export function ReferenceEntryCard({ entry }: { entry: ReferenceEntry }) {
  return (
    <Card>
      <Text variant="bodyStrong">{entry.topic}</Text>
      <Badge label={entry.typicalWindow} tone={entry.actor === 'patient' ? 'primary' : 'neutral'} />
      <Text variant="secondary">{entry.note}</Text>
      <Text variant="caption">{strings.deadlineReference.source(entry.sourceLabel)}</Text>
    </Card>
  );
}
