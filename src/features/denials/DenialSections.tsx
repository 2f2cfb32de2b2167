import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { RequestDetail } from '@/database/requestDetail';
import { strings } from '@/i18n';
import { AddRow } from '@/ui/AddRow';
import { Section } from '@/ui/Section';

import { DenialCard } from './DenialCard';
import { DenialStatusBanner } from './DenialStatusBanner';
import { isStatusOutdated } from './isStatusOutdated';
import { useDeleteDenial } from './useDeleteDenial';

const text = strings.denials;

export function DenialSections({ detail }: { detail: RequestDetail }) {
  const { request, denials } = detail;
  const deleteDenial = useDeleteDenial(detail);
  const [latestDenial] = denials;
  const isAwaitingDecision = request.status === 'submitted' || request.status === 'pending';

  if (!latestDenial) {
    // The part that was not approved can be appealed, and its denial holds that deadline.
    return (
      (isAwaitingDecision || request.status === 'partially_approved') && (
        <AddRow
          label={text.add}
          icon={CircleX}
          onPress={() => router.push(`/denial/new?requestId=${request.id}`)}
        />
      )
    );
  }
  return (
    <>
      {isStatusOutdated(detail, latestDenial) && (
        <DenialStatusBanner denial={latestDenial} status={request.status} />
      )}
      {denials.map((denial) => (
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
      ))}
    </>
  );
}
