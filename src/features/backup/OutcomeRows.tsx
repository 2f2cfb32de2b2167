import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Equal from 'lucide-react-native/icons/equal';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { RECORD_TYPES } from '@/domain/record';
import { type Outcome, type OutcomeCounts, OUTCOMES } from '@/features/archive/planImport';
import { strings } from '@/i18n';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';
import type { Tone } from '@/ui/tokens';

const OUTCOME_ICONS: Record<Outcome, { icon: IconComponent; tone: Tone }> = {
  added: { icon: Plus, tone: 'success' },
  updated: { icon: Pencil, tone: 'primary' },
  restored: { icon: ArchiveRestore, tone: 'tertiary' },
  unchanged: { icon: Equal, tone: 'neutral' },
  skipped: { icon: SkipForward, tone: 'neutral' },
};

interface Props {
  title: string;
  labels: Record<Outcome | 'files', string>;
  counts: OutcomeCounts;
  fileCount: number;
}

/** "2 treatments, 1 request", or an empty string when every count is zero. */
function formatCounts(counts: OutcomeCounts[Outcome]): string {
  return RECORD_TYPES.flatMap((recordType) => {
    const count = counts[recordType];
    return count ? strings.archive.recordCount(recordType, count) : [];
  }).join(', ');
}

export function OutcomeRows({ title, labels, counts, fileCount }: Props) {
  const outcomes = OUTCOMES.filter((outcome) => formatCounts(counts[outcome]));
  if (outcomes.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {outcomes.map((outcome) => (
          <ListRow
            key={outcome}
            {...OUTCOME_ICONS[outcome]}
            title={labels[outcome]}
            subtitle={formatCounts(counts[outcome])}
          />
        ))}
        {fileCount > 0 && (
          <ListRow
            icon={Paperclip}
            tone="success"
            title={labels.files}
            subtitle={strings.archive.fileCount(fileCount)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
