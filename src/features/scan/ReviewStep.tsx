import { useIsFocused } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { Image, StyleSheet, View } from 'react-native';

import type { ScanPage } from '@/domain/scanPage';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { SelectionSheet } from '@/ui/SelectionSheet';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { spacing } from '@/ui/tokens';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';
import { useDisclosure } from '@/ui/useDisclosure';

import { rotateClockwise } from './cropGeometry';
import { PageStrip } from './PageStrip';
import { type PageTool, PageTools } from './PageTools';
import type { PageActions } from './usePageActions';

interface Props {
  pages: ScanPage[];
  page: ScanPage;
  pageActions: PageActions;
  saveErrorMessage: string | null;
  onSelect: (index: number) => void;
  onOpenStep: (step: 'camera' | 'retake' | 'crop') => void;
  onSave: () => void;
  onClose: () => void;
}

const text = strings.scan;

export function ReviewStep({
  pages,
  page,
  pageActions,
  saveErrorMessage,
  onSelect,
  onOpenStep,
  onSave,
  onClose,
}: Props) {
  const { fileStore } = useServices();
  const confirm = useConfirmationDialog();
  const reorderSheet = useDisclosure();
  const index = pages.indexOf(page);
  useAndroidBackButton(onClose, useIsFocused());

  async function movePage(toIndex: number) {
    if (await pageActions.move(index, toIndex)) onSelect(toIndex);
  }

  async function removePage() {
    const { title, confirm: confirmLabel } = text.removeQuestion;
    if (await confirm({ title: title(index + 1), confirmLabel, isDestructive: true }))
      await pageActions.remove(page);
  }

  const { isBusy } = pageActions;
  const tools: PageTool[] = [
    { label: text.review.crop, icon: Crop, onPress: () => onOpenStep('crop') },
    {
      label: text.review.rotate,
      icon: RotateCw,
      onPress: () => pageActions.edit(page, rotateClockwise(page.edits)),
    },
    { label: text.review.retake, icon: Camera, onPress: () => onOpenStep('retake') },
    {
      label: text.review.reorder,
      icon: ArrowLeftRight,
      isDisabled: pages.length === 1,
      onPress: reorderSheet.open,
    },
    { label: text.review.remove, icon: Trash, onPress: removePage },
  ];
  const pagePosition = strings.ui.pagePosition(index + 1, pages.length);

  return (
    <Screen
      header={<ScreenHeader eyebrow={text.review.title} title={pagePosition} onClose={onClose} />}
      footer={<Button label={text.review.save} isDisabled={isBusy} onPress={onSave} />}
    >
      <View style={styles.content}>
        {saveErrorMessage && (
          <Banner
            tone="error"
            icon={CircleAlert}
            title={text.saving.failedTitle}
            message={saveErrorMessage}
          />
        )}
        <Image
          accessible
          aria-label={pagePosition}
          source={{ uri: fileStore.getStoredUri(page.imagePath) }}
          resizeMode="contain"
          style={styles.page}
        />
        <PageStrip
          pages={pages}
          selectedIndex={index}
          onSelect={onSelect}
          onAdd={() => onOpenStep('camera')}
        />
        <PageTools tools={tools} isDisabled={isBusy} />
      </View>
      <SelectionSheet
        title={text.review.reorderTitle(index + 1)}
        isOpen={reorderSheet.isOpen}
        onClose={reorderSheet.close}
        options={pages.map((_page, position) => ({
          value: String(position),
          label: text.review.position(position + 1),
        }))}
        value={String(index)}
        onSelect={(value) => movePage(Number(value))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, marginBottom: -spacing.sm },
  page: { flexGrow: 1, minHeight: 140 },
});
