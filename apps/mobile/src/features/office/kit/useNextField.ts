import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '@/ui/fields/TextField';

type Props = Partial<TextFieldProps>;

/** Props for two fields, so that the Enter key moves `from` one `to` the other. */
export function useNextField(): { from: Props; to: Props } {
  const [next, setNext] = useState<Pick<TextInput, 'focus'> | null>();
  return {
    from: { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => next?.focus() },
    to: { ref: setNext },
  };
}
