import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';

interface Props {
  isSearching: boolean;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoResults({ isSearching, isFiltered, onClearFilters }: Props) {
  const { noResults } = strings.timeline;
  const filteredMessage = isSearching ? noResults.filteredSearchMessage : noResults.filterMessage;

  // The wrapper keeps the message at the top of the list, where the keyboard does not cover it.
  return (
    <View aria-live="polite">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={noResults.title}
        message={isFiltered ? filteredMessage : noResults.searchMessage}
        action={isFiltered ? { label: noResults.clearFilters, onPress: onClearFilters } : undefined}
      />
    </View>
  );
}
