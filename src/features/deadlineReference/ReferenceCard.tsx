import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import type { ReferenceEntry } from './referenceEntries';

/** Manrope draws "(c)" as a copyright sign unless a zero-width non-joiner splits it. */
function preventLigatures(citation: string): string {
  return citation.replaceAll('(c)', '(\u200Cc)');
}

export function ReferenceCard({ entry }: { entry: ReferenceEntry }) {
  return (
    <Card>
      <Text variant="bodyStrong">{entry.topic}</Text>
      <Badge label={entry.typicalWindow} tone={entry.actor === 'patient' ? 'primary' : 'neutral'} />
      <Text variant="secondary">{entry.note}</Text>
      <Text variant="caption">
        {strings.deadlineReference.source(preventLigatures(entry.sourceLabel))}
      </Text>
    </Card>
  );
}
