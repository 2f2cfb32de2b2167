import { useState, type ReactElement } from 'react';

import { strings } from '@/i18n';

import { Button } from './Button';
import { RowGroup } from './RowGroup';

interface Props {
  rows: ReactElement[];
  collapsedRowCount?: number;
}

/** Shows the first rows of a long list, and a button for the rest. */
export function CollapsibleRowGroup({ rows, collapsedRowCount = 5 }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one row, so it never replaces a single row.
  const isCollapsed = !isExpanded && rows.length > collapsedRowCount + 1;

  return (
    <>
      <RowGroup>{isCollapsed ? rows.slice(0, collapsedRowCount) : rows}</RowGroup>
      {isCollapsed && (
        <Button
          label={strings.ui.showAll(rows.length)}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
