import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** For a tool that is drawn in the phone's own axes, and is tilted or spun in use. */
export function PortraitOnly(): ReactElement {
  return <Stack.Screen options={{ orientation: 'portrait' }} />;
}
