import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { parseTypedDate } from '@/domain/parseTypedDate';
import { strings } from '@/i18n';
import { formatDate, formatWeekdayDate } from '@/i18n/formatDate';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { useToday } from '../useToday';

const MAX_DAY_COUNT = 3650;

function parseDayCount(text: string): number | null {
  const dayCount = Number(text);
  return Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_DAY_COUNT ? dayCount : null;
}

interface Props {
  initialStartDate: string;
  onConfirm: (date: CalendarDate) => void;
}

export function DayCounter({ initialStartDate, onConfirm }: Props) {
  const today = useToday();
  const [startText, setStartText] = useState(initialStartDate);
  const [dayCountText, setDayCountText] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const text = strings.common.countDays;

  const startDate = parseTypedDate(startText);
  const dayCount = parseDayCount(dayCountText);
  const resultDate = startDate && dayCount ? addCalendarDays(startDate, dayCount) : null;

  return (
    <>
      <Text variant="secondary">{text.introduction}</Text>
      <DateField
        label={text.startDate}
        value={startText}
        onChange={setStartText}
        error={areErrorsShown && !startDate ? strings.validation.invalidDate : undefined}
      />
      <TextField
        label={text.dayCount}
        inputMode="numeric"
        returnKeyType="done"
        value={dayCountText}
        onChangeText={setDayCountText}
        error={areErrorsShown && !dayCount ? text.invalidDayCount(MAX_DAY_COUNT) : undefined}
      />
      {startDate && dayCount && resultDate && (
        <Banner
          icon={CalendarCheck}
          title={formatWeekdayDate(resultDate, today)}
          message={text.result(dayCount, formatDate(startDate))}
        />
      )}
      <Button
        label={text.confirm}
        onPress={() => (resultDate ? onConfirm(resultDate) : setAreErrorsShown(true))}
      />
    </>
  );
}
