import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { CallFormFields } from '@/domain/communicationForm';
import { FormTextField } from '@/features/common/form/formFields';
import { useIsAtCap } from '@/features/pro/useIsAtCap';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { FieldRow } from '@/ui/FieldRow';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

import { FollowUpChoice } from './FollowUpChoice';
import { ReferenceCapNotice } from './ReferenceCapNotice';

const text = strings.communications;

export function CallFields() {
  const { clock } = useServices();
  const { control, getValues, setValue } = useFormContext<CallFormFields>();
  const { field: noteField, fieldState } = useController({ control, name: 'summary' });
  const [isPartyShown] = useState(!getValues('party'));
  const isAtReferenceCap = useIsAtCap('reference');

  // The time goes into the draft, so a note that is restored days later keeps the call's date.
  function changeNote(note: string): void {
    if (note === '') setValue('startedAt', null);
    else if (!getValues('startedAt')) setValue('startedAt', clock.getNow().toISOString());
    noteField.onChange(note);
  }

  return (
    <Section title={text.call.thisCallTitle}>
      {isPartyShown && (
        <FormTextField
          name="party"
          label={text.fields.party}
          placeholder={text.fields.partyPlaceholder}
          autoCapitalize="words"
        />
      )}
      <TextField
        label={text.call.note}
        isLabelHidden
        placeholder={text.fields.summaryPlaceholder}
        variant="multiline"
        value={noteField.value ?? ''}
        onChangeText={changeNote}
        error={fieldState.error?.message}
      />
      <FieldRow>
        <FormTextField
          name="contactName"
          label={text.fields.contactName}
          isLabelHidden
          placeholder={text.fields.contactName}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="referenceValue"
          label={text.call.reference}
          isLabelHidden
          placeholder={text.call.reference}
          variant="identifier"
          returnKeyType="done"
          editable={!isAtReferenceCap}
        />
      </FieldRow>
      {isAtReferenceCap && <ReferenceCapNotice />}
      <FollowUpChoice />
    </Section>
  );
}
