import {useState} from 'react';
import {Platform} from 'react-native';
import type {FieldProps} from './Field';
import {TextField} from './TextField';

/** Null when empty and NaN when unreadable, so that the schema names the fault. */
function readNumber(text: string) {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

// Decimal keypads have no minus key.
const signedKeypad = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

type Props = FieldProps<number | null> & {signed?: boolean};

export function NumberField({value = null, onChange, signed, ...field}: Props) {
  // What was typed ("1," or "-") stays for as long as it means the value.
  const [typed, setTyped] = useState('');
  const text = Object.is(readNumber(typed), value) ? typed : `${value ?? ''}`;
  return (
    <TextField
      {...field}
      keyboardType={signed ? signedKeypad : 'decimal-pad'}
      value={text}
      onChange={(next) => {
        setTyped(next);
        onChange(readNumber(next));
      }}
    />
  );
}
