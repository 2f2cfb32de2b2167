import { useIsFocused } from 'expo-router';

import { strings } from '@/i18n';
import { ProgressScreen } from '@/ui/ProgressScreen';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';

interface Props {
  printedPageCount: number;
  pageCount: number;
  onCancel: () => void;
}

const text = strings.scan.saving;

export function SavingStep({ printedPageCount, pageCount, onCancel }: Props) {
  useAndroidBackButton(onCancel, useIsFocused());
  const isJoining = printedPageCount >= pageCount;

  return (
    <ProgressScreen
      title={text.title}
      // Joining the pages counts as one more step.
      percent={(100 * printedPageCount) / (pageCount + 1)}
      stepLabel={
        isJoining ? text.finishing : strings.ui.pagePosition(printedPageCount + 1, pageCount)
      }
      isCancellable={!isJoining}
      onCancel={onCancel}
    />
  );
}
