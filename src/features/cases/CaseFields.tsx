import { useController, useFormContext } from 'react-hook-form';

import type { CaseContext } from '@/database/cases';
import {
  CASE_LEVELS,
  CASE_TYPES,
  type CaseFields as CaseValues,
  type CaseType,
} from '@/domain/case';
import { ConditionalFields } from '@/features/common/form/ConditionalFields';
import {
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '@/features/common/form/formFields';
import { listOptions } from '@/features/common/listOptions';
import { strings } from '@/i18n';
import { ChoiceField } from '@/ui/ChoiceField';

import { CaseFilingFields } from './CaseFilingFields';
import { CaseOutcomeFields } from './CaseOutcomeFields';
import { getDenialLabel } from './casePresentation';

const text = strings.cases.fields;
const TRIAL_FIELDS = ['stepDrug', 'trialStart', 'trialEnd', 'stepResult'] as const;

export function CaseFields({ context: { request, denials } }: { context: CaseContext }) {
  const { setValue } = useFormContext<CaseValues>();
  const { field: typeField } = useController<CaseValues, 'type'>({ name: 'type' });

  function changeType(type: CaseType): void {
    // The level was suggested for an appeal.
    if (typeField.value === 'appeal' && type !== 'appeal') setValue('level', null);
    typeField.onChange(type);
  }

  return (
    <>
      <ChoiceField
        label={text.type}
        options={listOptions(CASE_TYPES, strings.labels.caseType)}
        value={typeField.value}
        onChange={changeType}
      />
      {typeField.value === 'appeal' && denials.length > 0 && (
        <FormSelectField
          name="denialId"
          label={text.denial}
          options={denials.map((denial) => ({ value: denial.id, label: getDenialLabel(denial) }))}
        />
      )}
      <ConditionalFields names={TRIAL_FIELDS} isShown={typeField.value === 'step_therapy'}>
        <FormTextField name="stepDrug" label={text.stepDrug} autoCorrect={false} />
        <FormDateField name="trialStart" label={text.trialStart} />
        <FormDateField name="trialEnd" label={text.trialEnd} />
        <FormTextField name="stepResult" label={text.stepResult} variant="multiline" />
      </ConditionalFields>
      <FormChoiceField
        name="level"
        label={text.level}
        options={listOptions(CASE_LEVELS, strings.labels.caseLevel)}
        isOptional
      />
      <CaseFilingFields planType={request.planType} />
      <CaseOutcomeFields />
    </>
  );
}
