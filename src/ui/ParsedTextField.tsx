import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldProps } from './Field';
import { TextField, type TextFieldProps } from './TextField';

export interface ParsedFieldProps extends FieldProps {
  /** The canonical form when the text parses, otherwise the text as typed. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

interface Props<Parsed> extends ParsedFieldProps, Pick<TextFieldProps, 'placeholder' | 'trailing'> {
  parse: (text: string) => Parsed | null;
  format: (value: Parsed) => string;
}

/** Shows the text as typed while it is being edited, and the formatted value afterwards. */
export function ParsedTextField<Parsed extends string>({
  value,
  onChange,
  onBlur,
  parse,
  format,
  ...textFieldProps
}: Props<Parsed>) {
  const [edit, setEdit] = useState<{ text: string; value: string } | null>(null);
  const parsedValue = parse(value);
  const formattedText = parsedValue === null ? value : format(parsedValue);

  function handleChangeText(text: string) {
    const nextValue = parse(text) ?? text.trim();
    setEdit({ text, value: nextValue });
    onChange(nextValue);
  }

  function handleBlur() {
    setEdit(null);
    onBlur?.();
  }

  return (
    <TextField
      value={edit?.value === value ? edit.text : formattedText}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      returnKeyType="done"
      keyboardType="numbers-and-punctuation"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...textFieldProps}
    />
  );
}
