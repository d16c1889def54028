import { useIsFocused } from 'expo-router';
import { atom } from 'jotai';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { store } from '@/core/store';

/** How much of the bottom of the screen a notice must leave in view. */
export const noticeInsetAtom = atom(0);

/** An `onLayout` for the controls at a screen's foot, which keeps notices above them. */
export function useNoticeInset(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    store.set(noticeInsetAtom, height);
    return () => store.set(noticeInsetAtom, 0);
  }, [focused, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
