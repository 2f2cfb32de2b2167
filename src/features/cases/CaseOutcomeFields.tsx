import { useController, useFormContext, useWatch } from 'react-hook-form';

import { CASE_OUTCOMES, type CaseFields, type CaseOutcome } from '@/domain/case';
import { FormDateField, FormTextField } from '@/features/common/form/formFields';
import { listOptions } from '@/features/common/listOptions';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { ChoiceField } from '@/ui/ChoiceField';

const text = strings.cases.fields;

export function CaseOutcomeFields() {
  const today = useToday();
  const { setValue } = useFormContext<CaseFields>();
  const { field } = useController<CaseFields, 'outcome'>({ name: 'outcome' });
  const [type, filedOn] = useWatch<CaseFields, ['type', 'filedOn']>({ name: ['type', 'filedOn'] });
  const isDecidedAppeal = type === 'appeal' && (field.value === 'won' || field.value === 'lost');

  function changeOutcome(outcome: CaseOutcome): void {
    if (outcome === 'open') setValue('decidedOn', null);
    else if (field.value === 'open') setValue('decidedOn', today);
    field.onChange(outcome);
  }

  return (
    <>
      <ChoiceField
        label={text.outcome}
        options={listOptions(CASE_OUTCOMES, strings.labels.caseOutcome)}
        value={field.value}
        onChange={changeOutcome}
      />
      {field.value !== 'open' && <FormDateField name="decidedOn" label={text.decidedOn} />}
      {isDecidedAppeal && !filedOn && <Banner message={strings.cases.form.filedOnMissing} />}
      <FormTextField name="notes" label={strings.common.notes} variant="multiline" />
    </>
  );
}
