import { router } from 'expo-router';

import { strings } from '@/i18n';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';

import type { NextStepLink } from './nextStepLink';

/** The dialog belongs to the overlay host, so it stays open after the form unmounts. */
export function useNextStepPrompt() {
  const confirm = useConfirmationDialog();

  return async (nextStepLink: NextStepLink | null) => {
    if (!nextStepLink) return;
    const { href, ...question } = nextStepLink;
    if (await confirm({ ...question, cancelLabel: strings.cases.notNow })) router.push(href);
  };
}
