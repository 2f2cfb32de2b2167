import Eraser from 'lucide-react-native/icons/eraser';

import { useDependencies } from '@/features/common/DependenciesContext';
import { strings } from '@/i18n';
import { ListRow } from '@/ui/ListRow';

import { deleteAllData } from './purgeRecords';
import { useConfirmedPurge } from './useConfirmedPurge';

export function DeleteAllDataRow() {
  const dependencies = useDependencies();
  const text = strings.deletion.allData;
  const { confirmPurge, isPending } = useConfirmedPurge(text.done);
  const question = { title: text.title, message: text.message, confirmLabel: text.confirm };

  return (
    <ListRow
      title={text.action}
      subtitle={text.description}
      icon={Eraser}
      hasChevron={false}
      isDestructive
      isDisabled={isPending}
      onPress={() => confirmPurge(question, () => deleteAllData(dependencies))}
    />
  );
}
