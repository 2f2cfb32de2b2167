import { strings } from '@/i18n';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function NotesSection({ notes }: { notes: string | null }) {
  if (!notes) return null;
  return (
    <Section title={strings.common.notes}>
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  );
}
