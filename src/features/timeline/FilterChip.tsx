import { Keyboard } from 'react-native';

import { strings } from '@/i18n';
import { Chip } from '@/ui/Chip';
import { type Option, SelectionSheet } from '@/ui/SelectionSheet';
import { useDisclosure } from '@/ui/useDisclosure';

const MAX_LABEL_LENGTH = 24;

interface Props<Value> {
  name: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function truncateLabel(label: string): string {
  const characters = [...label];
  if (characters.length <= MAX_LABEL_LENGTH) return label;
  return `${characters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`;
}

export function FilterChip<Value>({ name, allLabel, options, value, onChange }: Props<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      <Chip
        hasMenu
        label={selectedOption ? truncateLabel(selectedOption.label) : name}
        accessibilityLabel={strings.timeline.filters.selection(
          name,
          selectedOption?.label ?? allLabel,
        )}
        isSelected={selectedOption !== undefined}
        onPress={openSheet}
      />
      <SelectionSheet<Value | undefined>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={name}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
