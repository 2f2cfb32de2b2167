import { useState } from 'react';

import type { AttachmentTarget } from '@/domain/attachment';
import type { PageEdits, ScanPage } from '@/domain/scanPage';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import type { CameraHandle } from '@/services/camera';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';

import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';
import { ReviewStep } from './ReviewStep';
import { SavingStep } from './SavingStep';
import { usePageActions } from './usePageActions';
import { useSaveScan } from './useSaveScan';

type Step = 'camera' | 'retake' | 'review' | 'crop';

const text = strings.scan;

/** Shows one step of a scan at a time. The pages are in a draft, so they survive a relaunch. */
export function ScanFlow({ target, pages }: { target: AttachmentTarget; pages: ScanPage[] }) {
  const confirm = useConfirmationDialog();
  const pageActions = usePageActions(target);
  const save = useSaveScan(target);
  const [step, setStep] = useState<Step>(pages.length > 0 ? 'review' : 'camera');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFlashOn, setIsFlashOn] = useState(false);

  const page = pages[selectedIndex] ?? pages.at(-1);
  const pageNumber = Math.min(selectedIndex + 1, pages.length);
  const showReview = () => setStep('review');

  async function capturePage(camera: CameraHandle) {
    if (step === 'retake') {
      if (await pageActions.capture(camera, page)) showReview();
    } else {
      setStep('camera');
      if (await pageActions.capture(camera)) setSelectedIndex(pages.length);
    }
  }

  async function applyCrop(edits: PageEdits) {
    if (page && (await pageActions.edit(page, edits))) showReview();
  }

  async function discardAndLeave() {
    const { title, message, confirm: confirmLabel, cancel: cancelLabel } = text.closeQuestion;
    if (!(await confirm({ title, message, confirmLabel, cancelLabel, isDestructive: true })))
      return;
    navigateBack();
    await pageActions.discard();
  }

  // A saved scan has no pages, which must not start the camera while the screen closes.
  if (save.isSaving || save.isSaved) {
    return (
      <SavingStep
        printedPageCount={save.printedPageCount}
        pageCount={pages.length}
        onCancel={save.cancel}
      />
    );
  }
  if (!page || step === 'camera' || step === 'retake') {
    return (
      <CameraStep
        title={step === 'retake' ? text.camera.retakeTitle(pageNumber) : text.title}
        pageCount={pages.length}
        isCapturing={pageActions.isBusy}
        isFlashOn={isFlashOn}
        onFlashChange={setIsFlashOn}
        onCapture={capturePage}
        onReview={showReview}
        onClose={page ? showReview : navigateBack}
      />
    );
  }
  if (step === 'crop') {
    return (
      <CropStep
        page={page}
        pageNumber={pageNumber}
        isApplying={pageActions.isBusy}
        onApply={applyCrop}
        onClose={showReview}
      />
    );
  }
  return (
    <ReviewStep
      pages={pages}
      page={page}
      pageActions={pageActions}
      saveErrorMessage={save.errorMessage}
      onSelect={setSelectedIndex}
      onOpenStep={setStep}
      onSave={save.start}
      onClose={discardAndLeave}
    />
  );
}
