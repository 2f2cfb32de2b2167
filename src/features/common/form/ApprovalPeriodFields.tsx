import { strings } from '@/i18n';

import { ConditionalFields } from './ConditionalFields';
import { FormDeadlineField } from './FormDeadlineField';
import { FormDateField } from './formFields';

export function ApprovalPeriodFields({ isShown }: { isShown: boolean }) {
  const text = strings.requests.fields;
  return (
    <ConditionalFields names={['approvedFrom', 'approvedUntil']} isShown={isShown}>
      <FormDateField name="approvedFrom" label={text.approvedFrom} />
      <FormDeadlineField
        name="approvedUntil"
        label={text.approvedUntil}
        startDateName="approvedFrom"
      />
    </ConditionalFields>
  );
}
