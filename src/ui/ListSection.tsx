import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';

import { AddRow } from './AddRow';
import { Banner } from './Banner';
import { CollapsibleRowGroup } from './CollapsibleRowGroup';
import type { IconComponent } from './Icon';
import { Section } from './Section';

interface Props {
  title: string;
  /** Undefined while loading. */
  rows: ReactElement[] | undefined;
  addAction: { label: string; icon: IconComponent; onPress: () => void };
  /** Given when the rows failed to load. */
  onRetry?: () => void;
}

/** A titled card of rows. It collapses to one "Add" row when empty, and shortens a long list. */
export function ListSection({ title, rows, addAction, onRetry }: Props) {
  if (onRetry) {
    return (
      <Section title={title}>
        <Banner
          tone="error"
          icon={CircleAlert}
          title={strings.ui.loadFailedTitle}
          action={{ label: strings.ui.retry, onPress: onRetry }}
        />
      </Section>
    );
  }
  if (!rows) return null;
  if (rows.length === 0) return <AddRow {...addAction} />;

  const { label, onPress } = addAction;
  return (
    <Section title={title} action={{ label: strings.ui.add, accessibilityLabel: label, onPress }}>
      <CollapsibleRowGroup rows={rows} />
    </Section>
  );
}
