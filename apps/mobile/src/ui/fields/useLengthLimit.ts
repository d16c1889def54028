import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { watchPaste } from './watchPaste';

type Limited = Pick<TextInputProps, 'maxLength' | 'onChangeText'>;

/** Refuses, whole, an edit that would take a field past `limit`. Text already longer may still shrink. */
export function useLengthLimit(
  limit: number,
  { value = '', maxLength, onChangeText }: TextInputProps,
  focused: boolean,
): { refusal: string | undefined; props: Limited } {
  const [refused, setRefused] = useState(false);
  const most = Math.max(limit, value.length);

  function accepts(length: number): boolean {
    setRefused(length > most);
    return length <= most;
  }

  const acceptsPaste = useEffectEvent(accepts);
  useEffect(() => (focused ? watchPaste((length) => acceptsPaste(length)) : undefined), [focused]);

  return {
    refusal: refused
      ? `That is too long: the limit is ${limit.toLocaleString()} characters`
      : undefined,
    props: {
      // One more than the limit shows that it was passed, and spares the system the rest.
      maxLength: maxLength ?? most + 1,
      onChangeText: (text) => accepts(text.length) && onChangeText?.(text),
    },
  };
}
