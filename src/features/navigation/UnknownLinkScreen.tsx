import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function UnknownLinkScreen() {
  const { title, message, action } = strings.navigation.unknownLink;

  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
