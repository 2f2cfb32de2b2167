import { useQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { findDraft } from '@/database/drafts';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SubmitCountContext } from '@/ui/scrollIntoView';

import { useDependencies } from '../DependenciesContext';
import { QueryScreen } from '../QueryScreen';
import { navigateBack } from '../navigateBack';
import type { FormValues } from './getChangedValues';
import { type RecordFormOptions, useRecordForm } from './useRecordForm';

interface Props<Input extends FieldValues, Fields, Result> extends RecordFormOptions<
  Input,
  Fields,
  Result
> {
  title: string;
  eyebrow?: string | null;
  submitLabel: string;
  /** The fields. `closeForm` leaves without a prompt, after an action that made the form obsolete. */
  children: ReactNode | ((closeForm: () => void) => ReactNode);
}

/** A form screen that keeps a draft, asks before discarding, saves once and shows errors inline. */
export function RecordForm<Input extends FieldValues, Fields extends FieldValues, Result>(
  props: Props<Input, Fields, Result>,
) {
  const { database } = useDependencies();
  // Not a local query: the draft is read once, and the open form is newer than it afterwards.
  const draftQuery = useQuery({
    queryKey: ['draft', props.draftKey],
    queryFn: () => database.read((session) => findDraft(session, props.draftKey)),
  });
  return (
    <QueryScreen query={draftQuery} title={props.title}>
      {(draft) => <LoadedForm {...props} draftValues={draft && (draft.content as FormValues)} />}
    </QueryScreen>
  );
}

function LoadedForm<Input extends FieldValues, Fields extends FieldValues, Result>({
  title,
  eyebrow,
  submitLabel,
  children,
  draftValues,
  ...options
}: Props<Input, Fields, Result> & { draftValues: FormValues | null }) {
  const { form, isSaving, submit, resetToInitialValues, discardChanges } = useRecordForm(
    options,
    draftValues,
  );
  const [isDraftNoticeShown, setIsDraftNoticeShown] = useState(draftValues !== null);
  const saveError = form.formState.errors.root?.message;

  function startOver(): void {
    resetToInitialValues();
    setIsDraftNoticeShown(false);
  }

  function closeForm(): void {
    discardChanges();
    navigateBack();
  }

  return (
    <FormProvider {...form}>
      <SubmitCountContext value={form.formState.submitCount}>
        <Screen
          header={<ScreenHeader title={title} eyebrow={eyebrow} onClose={navigateBack} />}
          footer={
            <>
              {saveError && (
                <FieldError message={`${saveError} ${strings.common.form.typedTextKept}`} />
              )}
              <Button label={submitLabel} onPress={submit} isLoading={isSaving} />
            </>
          }
        >
          {isDraftNoticeShown && (
            <Banner
              icon={History}
              message={strings.common.form.draftRestored}
              action={{ label: strings.common.form.startOver, onPress: startOver }}
            />
          )}
          {typeof children === 'function' ? children(closeForm) : children}
        </Screen>
      </SubmitCountContext>
    </FormProvider>
  );
}
