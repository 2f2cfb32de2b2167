import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';

import { strings } from '@/i18n';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';

interface Options {
  hasChanges: boolean;
  /** While true, the screen closes without a prompt. */
  isFinishedRef: RefObject<boolean>;
  onDiscard: () => void;
}

/** Asks before a screen with changes closes, by button, gesture or Android's back button. */
export function useDiscardPrompt({ hasChanges, isFinishedRef, onDiscard }: Options): void {
  const navigation = useNavigation();
  const confirm = useConfirmationDialog();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isFinishedRef.current) {
      const isConfirmed = await confirm({
        title: strings.common.form.discardTitle,
        message: strings.common.form.discardMessage,
        confirmLabel: strings.common.form.discard,
        cancelLabel: strings.common.form.keepEditing,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard();
    }
    navigation.dispatch(data.action);
  });
}
