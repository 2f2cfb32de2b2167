import type { ComponentProps } from 'react';

import type { ListedReference } from '@/database/references';
import { useToday } from '@/features/common/useToday';
import { formatShortDate } from '@/i18n/formatDate';

import { CopyRow } from './CopyRow';

interface Props extends Omit<ComponentProps<typeof CopyRow>, 'label' | 'value'> {
  reference: ListedReference;
}

export function ReferenceRow({ reference: { label, value, givenOn }, ...rowProps }: Props) {
  const today = useToday();
  const date = givenOn && formatShortDate(givenOn, today);
  return <CopyRow label={label} value={value} date={date} {...rowProps} />;
}
