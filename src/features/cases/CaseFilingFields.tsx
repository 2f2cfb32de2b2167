import { useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { CalendarDate } from '@/domain/calendarDate';
import type { CaseFields } from '@/domain/case';
import { parseTypedDate } from '@/domain/parseTypedDate';
import type { PlanType } from '@/domain/request';
import { FormDeadlineField } from '@/features/common/form/FormDeadlineField';
import { FormTextField } from '@/features/common/form/formFields';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { DateField } from '@/ui/DateField';

const text = strings.cases;

interface Props {
  planType: PlanType | null;
  /** The file-by date that was removed before the form opened. */
  initialFileByDate?: CalendarDate | null;
}

/** `dueOn` means "File by" until `filedOn` is set, so setting `filedOn` asks for a new `dueOn`. */
export function CaseFilingFields({ planType, initialFileByDate = null }: Props) {
  const { getValues, setValue } = useFormContext<CaseFields>();
  const { field, fieldState } = useController<CaseFields, 'filedOn'>({ name: 'filedOn' });
  const [fileByDate, setFileByDate] = useState(initialFileByDate);
  const answerDateRef = useRef<string | null>(null);
  const isFiled = Boolean(field.value);

  function changeFiledOn(filedOn: string): void {
    const dueOn = getValues('dueOn');
    if (!filedOn && !dueOn) setValue('dueOn', fileByDate);
    // Retyping the filed date must not erase an answer date that is already there.
    if (!filedOn && dueOn) answerDateRef.current = dueOn;
    if (filedOn && !isFiled && dueOn !== answerDateRef.current) {
      setFileByDate(parseTypedDate(dueOn ?? ''));
      setValue('dueOn', null);
    }
    field.onChange(filedOn);
  }

  return (
    <>
      <DateField
        label={text.fields.filedOn}
        hint={isFiled ? undefined : text.form.filedOnHint}
        error={fieldState.error?.message}
        value={field.value ?? ''}
        onChange={changeFiledOn}
      />
      <FormDeadlineField
        name="dueOn"
        label={isFiled ? text.fields.answerDue : text.fields.fileBy}
        hint={isFiled && fileByDate ? text.form.answerDueHint(formatDate(fileByDate)) : undefined}
        startDateName="filedOn"
        planType={planType}
      />
      <FormTextField
        name="deliveryMethod"
        returnKeyType="done"
        label={text.fields.deliveryMethod}
        placeholder={text.form.deliveryMethodPlaceholder}
      />
    </>
  );
}
