import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { strings } from '@/i18n';

import { Button } from './Button';
import { PICKER_LOCALE } from './pickerLocale';
import { Sheet, type SheetProps } from './Sheet';
import { spacing } from './tokens';

interface Props extends SheetProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  /** Receives `YYYY-MM-DD`, or `''` when the date is cleared. */
  onChange: (value: string) => void;
}

export function CalendarSheet({ value, onChange, ...sheetProps }: Props) {
  function selectValue(nextValue: string) {
    onChange(nextValue);
    sheetProps.onClose();
  }

  // Both conversions use local date components, so the day never passes through UTC.
  return (
    <Sheet {...sheetProps} isContentDraggable={false}>
      <View style={styles.calendar}>
        <Calendar
          locale={PICKER_LOCALE}
          mode="single"
          date={value ? parseISO(value) : undefined}
          onChange={({ date }) => date && selectValue(lightFormat(date, 'yyyy-MM-dd'))}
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
  calendar: { height: 420, marginTop: -spacing.lg, marginHorizontal: -spacing.page },
});
