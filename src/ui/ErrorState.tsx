import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { strings } from '@/i18n';

import { EmptyState } from './EmptyState';

interface Props {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  title = strings.ui.loadFailedTitle,
  message = strings.ui.loadFailedMessage,
}: Props) {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={message}
      action={{ label: strings.ui.retry, icon: RotateCw, onPress: onRetry }}
    />
  );
}
