import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const hiddenPagesAtom = atom<ReactElement[]>([]);

/** Where the pages that are working now are mounted. A web view must be in the window to run. */
export function HiddenPages(): ReactElement | null {
  const pages = useAtomValue(hiddenPagesAtom);
  return pages.length > 0 ? (
    <View aria-hidden style={styles.hidden}>
      {pages}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 2, height: 2, opacity: 0.01, pointerEvents: 'none' },
});
