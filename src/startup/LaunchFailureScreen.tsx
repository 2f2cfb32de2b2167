import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { isCorruptionError, NewerDatabaseError } from '@/database/errors';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { DamagedDatabaseScreen } from './DamagedDatabaseScreen';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function LaunchFailureScreen({ error, onRetry }: Props) {
  if (isCorruptionError(error)) return <DamagedDatabaseScreen onRetry={onRetry} />;
  if (error instanceof NewerDatabaseError) {
    return (
      <Screen>
        <EmptyState icon={CircleArrowUp} {...strings.startup.newerVersion} />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label={strings.ui.retry} onPress={onRetry} />}>
      <EmptyState icon={TriangleAlert} tone="warning" {...strings.startup.openFailed} />
    </Screen>
  );
}
