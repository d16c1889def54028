import { useState, type ReactElement } from 'react';
import { useNextField } from '../kit/useNextField';
import { MIN_PASSWORD_LENGTH, passwordProblem } from './keyring';
import { PasswordField } from '@/ui/fields/PasswordField';

interface NewPassword {
  fields: ReactElement;
  /** Shows what is wrong, and returns the password only if nothing is. */
  check: () => string | null;
}

/** A password typed twice, since a slip of the finger could not be undone. */
export function useNewPassword(label = 'New password'): NewPassword {
  const [password, setPassword] = useState('');
  const [repeat, setRepeat] = useState('');
  const [checked, setChecked] = useState(false);
  const repeatNext = useNextField();
  const weak = passwordProblem(password);
  const differs = repeat === password ? undefined : 'The two passwords differ';
  return {
    fields: (
      <>
        <PasswordField
          label={label}
          placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
          value={password}
          onChangeText={setPassword}
          error={checked ? weak : undefined}
          {...repeatNext.from}
        />
        <PasswordField
          label="Repeat password"
          value={repeat}
          onChangeText={setRepeat}
          error={checked && !weak ? differs : undefined}
          onSubmitEditing={() => setChecked(true)}
          {...repeatNext.to}
        />
      </>
    ),
    check() {
      setChecked(true);
      return weak || differs ? null : password;
    },
  };
}
