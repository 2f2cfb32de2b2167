import { type RefObject, useCallback, useEffect, useRef } from 'react';

import { removeDraft, saveDraft } from '@/database/drafts';

import { useDependencies } from '../DependenciesContext';
import type { FormValues } from './getChangedValues';

const WRITE_DELAY_MS = 300;

interface Options {
  draftKey: string;
  ownerId: string | null;
  /** True once the form is saved or discarded. Its draft must then not be written again. */
  isFinishedRef: RefObject<boolean>;
}

/** Returns a function that stores the changed values after a pause in typing. */
export function useDraftWriter({ draftKey, ownerId, isFinishedRef }: Options) {
  const { appLifecycle, database } = useDependencies();
  const pendingValuesRef = useRef<FormValues | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushDraft = useCallback(() => {
    const content = pendingValuesRef.current;
    pendingValuesRef.current = null;
    clearTimeout(timerRef.current);
    if (!content) return;
    database
      .write(async (session) => {
        if (isFinishedRef.current) return;
        if (Object.keys(content).length === 0) await removeDraft(session, draftKey);
        else await saveDraft(session, { key: draftKey, ownerId, content, filePaths: [] });
      })
      // The text is still in the form, and saving the form reports a storage failure.
      .catch(() => undefined);
  }, [database, draftKey, ownerId, isFinishedRef]);

  useEffect(() => {
    // Timers stop in the background, where the system may end the app.
    const removeListener = appLifecycle.subscribe(flushDraft);
    return () => {
      removeListener();
      flushDraft();
    };
  }, [appLifecycle, flushDraft]);

  return useCallback(
    (changedValues: FormValues) => {
      pendingValuesRef.current = changedValues;
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(flushDraft, WRITE_DELAY_MS);
    },
    [flushDraft],
  );
}
