import { useEffect, useState } from 'react';

import { strings } from '@/i18n';
import { SearchField } from '@/ui/SearchField';

const DEBOUNCE_DELAY_MS = 150;

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function TimelineSearchField({ onSearch }: { onSearch: (searchText: string) => void }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <SearchField
      value={text}
      onChangeText={setText}
      placeholder={strings.timeline.searchPlaceholder}
    />
  );
}
