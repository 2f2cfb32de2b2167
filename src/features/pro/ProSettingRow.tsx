import { router } from 'expo-router';
import InfinityIcon from 'lucide-react-native/icons/infinity';

import { isProStatus } from '@/domain/entitlement';
import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';

import { useProState } from './useProState';

export function ProSettingRow() {
  const status = useProState()?.status;

  return (
    <ListRow
      title={strings.pro.name}
      subtitle={status && strings.pro.status[status]}
      badge={
        status && isProStatus(status) && <Badge label={strings.settings.proBadge} tone="success" />
      }
      icon={InfinityIcon}
      tone="primary"
      onPress={() => router.push('/pro')}
    />
  );
}
