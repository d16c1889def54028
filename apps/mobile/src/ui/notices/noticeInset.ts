import { useIsFocused } from 'expo-router';
import { atom } from 'jotai';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { store } from '@/core/store';

const insetsAtom = atom<{ height: number }[]>([]);

/** How much of the bottom of the screen a notice must leave in view. */
export const noticeInsetAtom = atom((get) =>
  Math.max(0, ...get(insetsAtom).map(({ height }) => height)),
);

type OnLayout = (event: LayoutChangeEvent) => void;

/** An `onLayout` for something at the bottom of the window, which keeps notices above it. */
export function useNoticeInsetWhile(isShown: boolean): OnLayout {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isShown) return undefined;
    const inset = { height };
    store.set(insetsAtom, (all) => [...all, inset]);
    return () => store.set(insetsAtom, (all) => all.filter((each) => each !== inset));
  }, [isShown, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

/** For the controls at a screen's foot. */
export const useNoticeInset = (): OnLayout => useNoticeInsetWhile(useIsFocused());
