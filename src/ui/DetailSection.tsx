import type { ComponentProps } from 'react';

import { DetailRow } from './DetailRow';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

interface Props {
  title: string;
  details: ComponentProps<typeof DetailRow>[];
}

/** Renders nothing when every value is empty. */
export function DetailSection({ title, details }: Props) {
  if (!details.some(({ value }) => value)) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
    </Section>
  );
}
