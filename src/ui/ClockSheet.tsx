import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { strings } from '@/i18n';

import { Button } from './Button';
import { PICKER_LOCALE } from './pickerLocale';
import { Sheet, type SheetProps } from './Sheet';
import { splitTimeValue, toTimeValue } from './timeText';

interface PickerProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

export function ClockSheet({ value, onChange, ...sheetProps }: SheetProps & PickerProps) {
  function handleChange(nextValue: string) {
    onChange(nextValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} isContentDraggable={false}>
      <ClockPicker value={value} onChange={handleChange} />
    </Sheet>
  );
}

function ClockPicker({ value, onChange }: PickerProps) {
  const [{ hours, minutes }, setTime] = useState(splitTimeValue(value));
  const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours');

  return (
    <>
      <View style={styles.picker}>
        <TimePicker
          locale={PICKER_LOCALE}
          inputType="picker"
          use24HourClock={false}
          hours={hours}
          minutes={minutes}
          focused={focusedPart}
          onFocusInput={setFocusedPart}
          onChange={({ focused, ...time }) => {
            setTime(time);
            if (focused) setFocusedPart(focused);
          }}
        />
      </View>
      <Button label={strings.ui.done} onPress={() => onChange(toTimeValue(hours % 24, minutes))} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
