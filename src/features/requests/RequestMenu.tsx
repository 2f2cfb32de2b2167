import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';

import { listOpenDeadlines } from '@/database/openDeadlines';
import type { RequestDetail } from '@/database/requestDetail';
import { useAttachSheet } from '@/features/attachments/useAttachSheet';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { useDeleteAction } from '@/features/deletion/useDeleteAction';
import { useCapGuard } from '@/features/pro/useCapGuard';
import { useIsPro } from '@/features/pro/useIsPro';
import { ReminderSheet } from '@/features/reminders/ReminderSheet';
import { strings } from '@/i18n';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { useDisclosure } from '@/ui/useDisclosure';

const text = strings.requests;

interface Props {
  detail: RequestDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function RequestMenu({ detail: { request, treatment }, isOpen, onClose }: Props) {
  const { id } = request;
  const isPro = useIsPro();
  const openWithinCap = useCapGuard();
  const deleteAction = useDeleteAction('request', id, text.delete);
  const reminderSheet = useDisclosure();
  const { openAttachSheet, attachSheet } = useAttachSheet({ ownerType: 'request', ownerId: id });
  const { data: deadlines = [] } = useDatabaseQuery(['requestDeadlines', id], (session) =>
    listOpenDeadlines(session, { requestId: id }),
  );

  const actions: (SheetAction & { isHidden?: boolean })[] = [
    {
      label: text.status.change,
      icon: ArrowRightLeft,
      onPress: () => router.push(`/request/${id}/status`),
    },
    {
      label: strings.denials.add,
      icon: CircleX,
      onPress: () => router.push(`/denial/new?requestId=${id}`),
    },
    { label: text.addCase, icon: Scale, onPress: () => router.push(`/case/new?requestId=${id}`) },
    {
      label: text.addCommunication,
      icon: MessageSquare,
      onPress: () =>
        openWithinCap(
          'communication',
          `/communication/new?treatmentId=${treatment.id}&requestId=${id}`,
        ),
    },
    {
      label: text.addReference,
      icon: Hash,
      onPress: () => openWithinCap('reference', `/reference/new?ownerType=request&ownerId=${id}`),
    },
    { label: text.attach, icon: Paperclip, onPress: openAttachSheet },
    {
      label: text.setReminder,
      icon: BellPlus,
      isHidden: deadlines.length === 0,
      onPress: reminderSheet.open,
    },
    {
      label: text.renew,
      icon: RefreshCw,
      onPress: () => openWithinCap('request', `/request/${id}/renew`),
    },
    {
      label: text.appealEvidence,
      icon: FileText,
      isHidden: !isPro,
      onPress: () => router.push(`/reports/evidence?requestId=${id}`),
    },
    deleteAction,
  ];

  return (
    <>
      <ActionSheet
        title={treatment.name}
        isOpen={isOpen}
        onClose={onClose}
        actions={actions.filter(({ isHidden }) => !isHidden)}
      />
      <ReminderSheet
        deadlines={deadlines}
        isOpen={reminderSheet.isOpen}
        onClose={reminderSheet.close}
      />
      {attachSheet}
    </>
  );
}
