import { useEffect, useRef, useState } from 'react';

import { strings } from '@/i18n';
import { SearchField } from '@/ui/SearchField';

const DEBOUNCE_DELAY_MS = 150;

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function TimelineSearchField({ onSearch }: { onSearch: (searchText: string) => void }) {
  const [text, setText] = useState('');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function changeText(newText: string): void {
    setText(newText);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(newText.trim()), DEBOUNCE_DELAY_MS);
  }

  return (
    <SearchField
      value={text}
      onChangeText={changeText}
      placeholder={strings.timeline.searchPlaceholder}
    />
  );
}
