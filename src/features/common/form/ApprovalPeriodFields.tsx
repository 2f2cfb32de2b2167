import { strings } from '@/i18n';

import { FormDeadlineField } from './FormDeadlineField';
import { FormDateField } from './formFields';

export function ApprovalPeriodFields() {
  const text = strings.requests.fields;
  return (
    <>
      <FormDateField name="approvedFrom" label={text.approvedFrom} />
      <FormDeadlineField
        name="approvedUntil"
        label={text.approvedUntil}
        startDateName="approvedFrom"
      />
    </>
  );
}
