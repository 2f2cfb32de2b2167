import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type * as z from 'zod';

import type { Session } from '@/database/database';
import { removeDraft } from '@/database/drafts';
import { CapReachedError } from '@/domain/caps';
import { FieldValidationError } from '@/domain/validation';
import { getIssueMessage } from '@/i18n/getIssueMessage';
import { playSuccessHaptic } from '@/ui/haptics';

import { useDependencies } from '../DependenciesContext';
import { getSaveErrorMessage } from '../getSaveErrorMessage';
import { useDatabaseMutation } from '../useDatabaseMutation';
import { type FormValues, getChangedValues } from './getChangedValues';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useDraftWriter } from './useDraftWriter';

export interface RecordFormOptions<Input extends FieldValues, Fields, Result> {
  /** Identifies the form and its subject, such as `denial:new:<requestId>`. */
  draftKey: string;
  /** The record that the form edits or adds to. Purging that record removes the draft. */
  ownerId?: string | null;
  schema: z.ZodType<Fields, Input>;
  /** Read once, when the form opens. */
  initialValues: Partial<NoInfer<Input>>;
  /** The initial values that come from the clock. A draft stores them even if they are unchanged. */
  clockFieldNames?: readonly (keyof NoInfer<Input> & string)[];
  save: (session: Session, fields: Fields) => Promise<Result>;
  /** Must leave the screen. */
  onSaved: (result: Result, fields: Fields) => void;
}

export function useRecordForm<Input extends FieldValues, Fields extends FieldValues, Result>(
  options: RecordFormOptions<Input, Fields, Result>,
  draftValues: FormValues | null,
) {
  const { draftKey, ownerId = null, clockFieldNames, schema, save, onSaved } = options;
  const { database } = useDependencies();
  const [initialValues] = useState(options.initialValues);
  const [hasChanges, setHasChanges] = useState(draftValues !== null);
  const isSavingRef = useRef(false);
  const isFinishedRef = useRef(false);

  const form = useForm<Input, unknown, Fields>({
    resolver: zodResolver(schema, { error: getIssueMessage }),
    defaultValues: { ...initialValues, ...draftValues } as DefaultValues<Input>,
  });

  const writeDraft = useDraftWriter({ draftKey, ownerId, isFinishedRef });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const changedValues = getChangedValues(initialValues, values);
          const isChanged = Object.keys(changedValues).length > 0;
          const clockEntries = (clockFieldNames ?? []).map((name) => [name, values[name]]);
          setHasChanges(isChanged);
          writeDraft(isChanged ? { ...Object.fromEntries(clockEntries), ...changedValues } : {});
        },
      }),
    [form, initialValues, clockFieldNames, writeDraft],
  );

  function discardChanges(): void {
    isFinishedRef.current = true;
    // A draft that cannot be removed must not keep the user on the screen.
    database.write((session) => removeDraft(session, draftKey)).catch(() => undefined);
  }

  useDiscardPrompt({ hasChanges, isFinishedRef, onDiscard: discardChanges });

  function showSaveError(error: Error): void {
    isSavingRef.current = false;
    isFinishedRef.current = false;
    if (error instanceof CapReachedError) {
      router.push(`/pro?cap=${error.cap}`);
      return;
    }
    const isFieldError = error instanceof FieldValidationError && error.field in form.getValues();
    form.setError(isFieldError ? (error.field as Path<Input>) : 'root', {
      message: getSaveErrorMessage(error),
    });
  }

  const mutation = useDatabaseMutation(
    async (session, fields: Fields) => {
      const result = await save(session, fields);
      await removeDraft(session, draftKey);
      isFinishedRef.current = true;
      return result;
    },
    { onError: showSaveError },
  );

  function saveOnce(fields: Fields): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    mutation.mutate(fields, {
      onSuccess(result) {
        playSuccessHaptic();
        onSaved(result, fields);
      },
    });
  }

  function resetToInitialValues(): void {
    // A field that is reset to undefined would keep showing its text.
    const emptyValues = Object.fromEntries(
      Object.keys(form.getValues()).map((name) => [name, null]),
    );
    form.reset({ ...emptyValues, ...initialValues } as DefaultValues<Input>);
  }

  return {
    form,
    isSaving: mutation.isPending,
    submit: () => void form.handleSubmit(saveOnce)(),
    resetToInitialValues,
    discardChanges,
  };
}
