import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';

import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function RenderFailureScreen({ resetErrorBoundary }: FallbackProps) {
  const { title, message, action } = strings.startup.renderFailed;
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={title}
        message={message}
        action={{ label: action, onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
