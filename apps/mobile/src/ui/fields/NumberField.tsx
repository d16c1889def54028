import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { isUnfinished, parseNumber, type NumberRules } from '@/core/numbers/parseNumber';
import { decimalMark } from '@/device/locale';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberInput {
  text: string;
  /** Null while the text is empty or wrong. */
  value: number | null;
  /** The exact value, for decimal arithmetic. */
  decimal: string | null;
  error?: string;
  /** More digits may mend the error, so it waits until the field is left. */
  unfinished: boolean;
  rules: NumberRules;
  setText: (text: string) => void;
  /** Fills the field, or empties it, and hides any error. */
  reset: (value?: number | string) => void;
  /** For a submit: shows what is wrong even if the field is empty, and returns the value. */
  check: () => number | null;
}

/** A number as a field holds it: with the user's decimal mark, and no grouping. */
export const typedNumber = (value?: number | string): string =>
  String(value ?? '').replace('.', decimalMark());

/** The state of one number field. The text stays as typed, whatever it holds. */
export function useNumberInput(rules: NumberRules = {}, initial?: number | string): NumberInput {
  const [text, setText] = useState(() => typedNumber(initial));
  const [checked, setChecked] = useState(false);
  const parsed = parseNumber(text, decimalMark(), rules);
  const value = parsed.ok ? parsed.value : null;
  return {
    text,
    value,
    rules,
    unfinished: !parsed.ok && !checked && isUnfinished(text, decimalMark(), rules),
    decimal: parsed.ok ? parsed.decimal : null,
    error: !parsed.ok && (checked || text.trim() !== '') ? parsed.message : undefined,
    setText(next) {
      setText(next);
      setChecked(false);
    },
    reset(next) {
      setText(typedNumber(next));
      setChecked(false);
    },
    check() {
      setChecked(true);
      return value;
    },
  };
}

interface Props extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  input: NumberInput;
}

export function NumberField({ input, onFocus, onBlur, ...rest }: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  const { min, above, integer, unit } = input.rules;
  const signed = (min ?? above ?? -1) < 0;
  // The number pads of iOS have no minus key.
  const signedPad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <TextField
      value={input.text}
      onChangeText={input.setText}
      error={typing && input.unfinished ? undefined : input.error}
      suffix={unit}
      keyboardType={signed ? signedPad : integer ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      // On iOS this adds the only key that puts a number pad away.
      enterKeyHint="done"
      onFocus={(event) => {
        setTyping(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setTyping(false);
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}
