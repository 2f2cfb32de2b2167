import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ComponentProps, useState } from 'react';

import type { AttachmentTarget } from '@/domain/attachment';
import { ATTACHMENT_MIME_TYPES } from '@/domain/fileType';
import { strings } from '@/i18n';
import type { PickedFile } from '@/services/filePicker';
import { useServices } from '@/services/ServicesContext';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { Banner } from '@/ui/Banner';
import { playWarningHaptic } from '@/ui/haptics';
import { useDisclosure } from '@/ui/useDisclosure';

import { openScan } from './attachmentRoutes';
import { getFailureMessage } from './getFailureMessage';
import { useDeviceSettingsAction } from './useDeviceSettingsAction';
import { useImportFile } from './useImportFile';

type Notice = ComponentProps<typeof Banner>;

// Some apps label a HEIC photo as HEIF. The content decides whether it is accepted.
const PICKER_MIME_TYPES = [...ATTACHMENT_MIME_TYPES, 'image/heif'];

const text = strings.attachments;

/** The caller renders `attachSheet`. After a failure, the sheet opens again with the cause. */
export function useAttachSheet(target: AttachmentTarget) {
  const { camera, filePicker } = useServices();
  const sheet = useDisclosure();
  const [notice, setNotice] = useState<Notice | null>(null);
  const importFile = useImportFile(target);
  const settingsAction = useDeviceSettingsAction();

  function openWithNotice(nextNotice: Notice | null) {
    setNotice(nextNotice);
    sheet.open();
  }

  async function startScan() {
    if (await camera.requestPermission().catch(() => false)) return openScan(target);
    const { title, message } = text.cameraDenied;
    openWithNotice({ tone: 'warning', icon: CameraOff, title, message, action: settingsAction });
  }

  async function importPickedFile(pick: Promise<PickedFile | null>) {
    try {
      const pickedFile = await pick;
      if (pickedFile) await importFile.mutateAsync(pickedFile);
    } catch (error) {
      playWarningHaptic();
      const message = getFailureMessage(error, text.copyFailed);
      openWithNotice({ tone: 'error', icon: CircleAlert, title: text.notAttached, message });
    }
  }

  const actions: SheetAction[] = [
    {
      label: text.sheet.scan,
      description: text.sheet.scanDetail,
      icon: ScanLine,
      tone: 'primary',
      onPress: startScan,
    },
    {
      label: text.sheet.importFile,
      description: text.sheet.importFileDetail,
      icon: FileUp,
      onPress: () => importPickedFile(filePicker.pickDocument(PICKER_MIME_TYPES)),
    },
    {
      label: text.sheet.choosePhoto,
      description: text.sheet.choosePhotoDetail,
      icon: ImageIcon,
      onPress: () => importPickedFile(filePicker.pickPhoto()),
    },
  ];

  return {
    openAttachSheet: () => openWithNotice(null),
    attachSheet: (
      <ActionSheet
        title={text.sheet.title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={actions}
      >
        {notice && <Banner {...notice} />}
      </ActionSheet>
    ),
  };
}
