import type { RequestDetail } from '@/database/requestDetail';
import { strings } from '@/i18n';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';

import { RequestRow } from './RequestRow';

export function RenewalLinks({ detail: { previousRequest, renewals } }: { detail: RequestDetail }) {
  return (
    <>
      {renewals.length > 0 && (
        <Section title={strings.requests.renewedBy}>
          <RowGroup>
            {renewals.map((renewal) => (
              <RequestRow key={renewal.id} request={renewal} />
            ))}
          </RowGroup>
        </Section>
      )}
      {previousRequest && (
        <Section title={strings.requests.renewalOf}>
          <RowGroup>
            <RequestRow request={previousRequest} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
