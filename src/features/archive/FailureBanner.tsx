import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Banner } from '@/ui/Banner';

import { CancelledError } from './progress';
import { TransferError } from './TransferError';

interface Props {
  error: Error | null;
  title: string;
  /** Shown for an error that has no user text of its own. */
  fallbackMessage: string;
}

/** Renders nothing without an error, or after a cancellation. */
export function FailureBanner({ error, title, fallbackMessage }: Props) {
  if (!error || error instanceof CancelledError) return null;
  const message = error instanceof TransferError ? error.message : fallbackMessage;
  return <Banner tone="error" icon={CircleAlert} title={title} message={message} />;
}
