import type { RequestDetail } from '@/database/requestDetail';
import { strings } from '@/i18n';
import { formatOptionalDate } from '@/i18n/formatDate';
import { DetailRow } from '@/ui/DetailRow';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';

const text = strings.requests;
const DATE_FIELDS = ['submittedOn', 'decisionDueOn', 'approvedFrom', 'approvedUntil'] as const;

export function RequestFacts({ detail: { request } }: { detail: RequestDetail }) {
  const facts = [
    ...DATE_FIELDS.map((field) => ({
      label: text.fields[field],
      value: formatOptionalDate(request[field]),
    })),
    { label: text.fields.insurerPhone, value: request.insurerPhone },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Section title={strings.common.details}>
      <RowGroup>
        {facts.map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
    </Section>
  );
}
