import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';

import { strings } from '@/i18n';

import { AddRow } from './AddRow';
import { Banner } from './Banner';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

const COLLAPSED_ROW_COUNT = 5;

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
  const [isExpanded, setIsExpanded] = useState(false);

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
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title} action={{ label: strings.ui.add, accessibilityLabel: label, onPress }}>
      <RowGroup>{visibleRows}</RowGroup>
      {visibleRows.length < rows.length && (
        <Button
          label={strings.ui.showAll(rows.length)}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
