import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { fromLocalDate, toLocalDate, type CalendarDate } from '@/domain/calendarDate';
import { strings } from '@/i18n';

import { Button } from './Button';
import { PICKER_LOCALE } from './pickerLocale';
import { Sheet, type SheetProps } from './Sheet';
import { spacing } from './tokens';

interface Props extends SheetProps {
  value: CalendarDate | null;
  /** Receives `''` when the date is cleared. */
  onChange: (value: CalendarDate) => void;
}

export function CalendarSheet({ value, onChange, ...sheetProps }: Props) {
  function selectValue(nextValue: string) {
    onChange(nextValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} isContentDraggable={false}>
      <View style={styles.calendar}>
        <Calendar
          locale={PICKER_LOCALE}
          mode="single"
          date={value ? toLocalDate(value) : undefined}
          onChange={({ date }) => date && selectValue(fromLocalDate(date))}
        />
      </View>
      {value && (
        <Button
          label={strings.ui.clearDate}
          variant="secondary"
          isCompact
          onPress={() => selectValue('')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420, marginTop: -spacing.lg, marginHorizontal: -spacing.md },
});
