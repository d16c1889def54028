import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Holds a dial's layers. Their corners stick out as they turn, and would make the page scroll. */
export function DialBox({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return <View style={{ width: size, height: size, overflow: 'hidden' }}>{children}</View>;
}
