import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';

export function RecordNotFound() {
  const { title, message, action } = strings.common.notFound;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={title}
      message={message}
      action={{ label: action, onPress: () => router.dismissTo('/') }}
    />
  );
}
