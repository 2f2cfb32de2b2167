import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { PropsWithChildren } from 'react';

import { strings } from '@/i18n';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export interface ChecklistItem {
  id: string;
  title: string;
  subtitle: string;
  detail?: string;
  warning?: string;
}

interface Props extends PropsWithChildren {
  title: string;
  items: ChecklistItem[];
  selectedIds: string[];
  onChange: (ids: string[], isSelected: boolean) => void;
}

export function ChecklistSection({ title, items, selectedIds, onChange, children }: Props) {
  const { selectAll, selectNone } = strings.reports.evidence;
  const areAllSelected = selectedIds.length === items.length;
  const label = areAllSelected ? selectNone : selectAll;
  const toggleAll = {
    label,
    accessibilityLabel: `${label}, ${title}`,
    onPress: () =>
      onChange(
        items.map(({ id }) => id),
        !areAllSelected,
      ),
  };

  return (
    <Section title={title} action={items.length > 1 ? toggleAll : undefined}>
      {items.length > 0 && (
        <RowGroup>
          {items.map(({ id, warning, ...rowProps }) => {
            const isSelected = selectedIds.includes(id);
            return (
              <ListRow
                key={id}
                {...rowProps}
                role="checkbox"
                aria-checked={isSelected}
                leading={
                  <Icon
                    icon={isSelected ? SquareCheck : Square}
                    color={isSelected ? 'primary' : 'textTertiary'}
                    size={24}
                  />
                }
                hasChevron={false}
                onPress={() => onChange([id], !isSelected)}
              >
                {warning && (
                  <Text variant="secondaryStrong" color="warning">
                    {warning}
                  </Text>
                )}
              </ListRow>
            );
          })}
        </RowGroup>
      )}
      {children}
    </Section>
  );
}
