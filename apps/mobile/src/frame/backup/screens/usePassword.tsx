import { useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { PasswordField } from '@/ui/fields/PasswordField';

interface Password {
  value: string;
  field: ReactElement;
  /** Says so beside the field if it is not. */
  isFilled: (message?: string) => boolean;
  /** Empties the field, and brings it into view with the message. */
  refuse: (message: string) => void;
}

/** A field for a password that already exists. */
export function usePassword(label: string, onSubmit?: () => void): Password {
  const [value, setValue] = useState('');
  const [error, setError] = useState<string>();
  const [input, setInput] = useState<Pick<TextInput, 'focus'> | null>();

  function refuse(message: string): void {
    setValue('');
    setError(message);
    input?.focus();
  }

  return {
    value,
    refuse,
    isFilled(message = 'Enter the password') {
      if (!value) refuse(message);
      return value !== '';
    },
    field: (
      <PasswordField
        ref={setInput}
        {...{ label, value, error }}
        onChangeText={(typed) => {
          setValue(typed);
          setError(undefined);
        }}
        onSubmitEditing={onSubmit}
      />
    ),
  };
}
