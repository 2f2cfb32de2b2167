import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { RequestDetail } from '@/database/requestDetail';
import { strings } from '@/i18n';
import { AddRow } from '@/ui/AddRow';
import { Section } from '@/ui/Section';

import { DenialCard } from './DenialCard';
import { useDeleteDenial } from './useDeleteDenial';

const text = strings.denials;

export function DenialSections({ detail }: { detail: RequestDetail }) {
  const { request, denials } = detail;
  const deleteDenial = useDeleteDenial(detail);

  if (denials.length === 0) {
    const isAwaitingDecision = request.status === 'submitted' || request.status === 'pending';
    return (
      isAwaitingDecision && (
        <AddRow
          label={text.add}
          icon={CircleX}
          onPress={() => router.push(`/denial/new?requestId=${request.id}`)}
        />
      )
    );
  }
  return denials.map((denial) => (
    <Section
      key={denial.id}
      title={denial.isPartial ? text.partialTitle : text.title}
      action={{
        label: strings.common.edit,
        accessibilityLabel: text.edit,
        onPress: () => router.push(`/denial/${denial.id}/edit`),
      }}
    >
      <DenialCard denial={denial} onDelete={() => deleteDenial(denial.id)} />
    </Section>
  ));
}
