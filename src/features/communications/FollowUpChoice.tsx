import { useState } from 'react';
import { useController } from 'react-hook-form';

import { addCalendarDays } from '@/domain/calendarDate';
import type { CallFormFields } from '@/domain/communicationForm';
import { FormDeadlineField } from '@/features/common/form/FormDeadlineField';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Text } from '@/ui/Text';

const text = strings.communications.followUp;

export function FollowUpChoice() {
  const today = useToday();
  const { field } = useController<CallFormFields, 'followUpOn'>({ name: 'followUpOn' });
  const [isPickDateChosen, setIsPickDateChosen] = useState(false);
  const presets = [
    { label: text.inThreeDays, date: addCalendarDays(today, 3) },
    { label: text.inOneWeek, date: addCalendarDays(today, 7) },
  ];
  const hasOtherDate = Boolean(field.value) && presets.every(({ date }) => date !== field.value);
  const isDateFieldShown = isPickDateChosen || hasOtherDate;

  function chooseFollowUp(date: string | null, isPickDate: boolean): void {
    field.onChange(date);
    setIsPickDateChosen(isPickDate);
  }

  return (
    <>
      <ChipGroup role="radiogroup" aria-label={text.label}>
        <Text variant="label">{text.label}</Text>
        {presets.map(({ label, date }) => {
          const isSelected = !isDateFieldShown && date === field.value;
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={isSelected}
              onPress={() => chooseFollowUp(isSelected ? null : date, false)}
            />
          );
        })}
        <Chip
          role="radio"
          label={text.pickDate}
          isSelected={isDateFieldShown}
          onPress={() => chooseFollowUp(null, !isDateFieldShown)}
        />
      </ChipGroup>
      {isDateFieldShown && <FormDeadlineField name="followUpOn" label={text.dateField} />}
    </>
  );
}
