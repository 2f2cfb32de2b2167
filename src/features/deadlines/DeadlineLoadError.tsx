import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';

export function DeadlineLoadError({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      tone="error"
      icon={CircleAlert}
      message={strings.deadlines.loadFailed}
      action={{ label: strings.ui.retry, onPress: onRetry }}
    />
  );
}
