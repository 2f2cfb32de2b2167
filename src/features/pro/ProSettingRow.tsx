import { router } from 'expo-router';
import InfinityIcon from 'lucide-react-native/icons/infinity';

import { strings } from '@/i18n';
import { ListRow } from '@/ui/ListRow';

import { useProState } from './useProState';

export function ProSettingRow() {
  const status = useProState()?.status;

  return (
    <ListRow
      title={strings.pro.name}
      subtitle={status && strings.pro.status[status]}
      icon={InfinityIcon}
      tone="primary"
      onPress={() => router.push('/pro')}
    />
  );
}
