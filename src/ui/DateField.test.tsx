import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from './Button';
import { DateField } from './DateField';
import { UiProvider } from './UiProvider';

function Form({ onChange }: { onChange: (value: string) => void }) {
  const [value, setValue] = useState('');

  function handleChange(nextValue: string) {
    setValue(nextValue);
    onChange(nextValue);
  }

  return (
    <UiProvider appearance="light">
      <DateField label="Due date" value={value} onChange={handleChange} />
      <Button label="Fill" onPress={() => setValue('2027-03-01')} />
    </UiProvider>
  );
}

function typeDate(text: string) {
  const onChange = jest.fn();
  render(<Form onChange={onChange} />);
  const input = screen.getByLabelText('Due date');
  fireEvent.changeText(input, text);
  return { input, onChange };
}

test('reports a typed date as YYYY-MM-DD', () => {
  const { onChange } = typeDate('1/5/27');

  expect(onChange).toHaveBeenLastCalledWith('2027-01-05');
});

test('reports an impossible date as typed', () => {
  const { onChange } = typeDate('2/30/27');

  expect(onChange).toHaveBeenLastCalledWith('2/30/27');
});

test('keeps the text as typed while it is being edited', () => {
  const { input } = typeDate('1/5/20');

  expect(input).toHaveDisplayValue('1/5/20');
});

test('formats the date on blur', () => {
  const { input } = typeDate('1/5/27');

  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('Jan 5, 2027');
});

test('shows a value that the form sets during editing', () => {
  const { input } = typeDate('1/5/27');

  fireEvent.press(screen.getByRole('button', { name: 'Fill' }));

  expect(input).toHaveDisplayValue('Mar 1, 2027');
});
