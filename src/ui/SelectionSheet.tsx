import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRows } from './SheetRows';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
  isDisabled?: boolean;
}

interface Props<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

export function SelectionSheet<Value>({ options, value, onSelect, ...sheetProps }: Props<Value>) {
  function selectValue(nextValue: Value) {
    onSelect(nextValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <SheetRows role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon icon={Check} color="primary" />}
            hasChevron={false}
            isDisabled={option.isDisabled}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
