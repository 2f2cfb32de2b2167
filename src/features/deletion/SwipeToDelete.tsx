import Trash from 'lucide-react-native/icons/trash';
import { cloneElement, type ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';

import type { RecordType } from '@/domain/record';
import { strings } from '@/i18n';

import { SwipeActionRow } from './SwipeActionRow';
import { useDeleteRecord } from './useDeleteRecord';

interface Props {
  recordType: RecordType;
  id: string;
  /** One row. It receives Delete as an accessibility action, since a screen reader cannot swipe. */
  children: ReactElement<AccessibilityProps>;
}

export function SwipeToDelete({ recordType, id, children }: Props) {
  const deleteRecord = useDeleteRecord();
  const label = strings.common.delete;
  const handleDelete = () => void deleteRecord(recordType, id);

  return (
    <SwipeActionRow action={{ label, icon: Trash, tone: 'error', onPress: handleDelete }}>
      {cloneElement(children, {
        accessibilityActions: [{ name: 'delete', label }],
        onAccessibilityAction: handleDelete,
      })}
    </SwipeActionRow>
  );
}
