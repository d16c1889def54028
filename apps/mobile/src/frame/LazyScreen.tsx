import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenLoader, ToolScreenProps } from '@/runtime/descriptor';
import { Screen } from '@/ui/layout/Screen';

const loaded = new Map<ScreenLoader, ComponentType<ToolScreenProps>>();

interface Props extends ToolScreenProps {
  title: string;
  load: ScreenLoader;
}

/** `React.lazy` would hold its fallback for 300 ms, and would never retry a failed load. */
export function LazyScreen({ title, load, item }: Props): ReactElement {
  const [screen, setScreen] = useState(() => loaded.get(load));

  useEffect(() => {
    if (screen) return;
    load().then(
      ({ default: component }) => {
        loaded.set(load, component);
        setScreen(() => component);
      },
      // Thrown from an update, the failure reaches the boundary above.
      (error: unknown) =>
        setScreen(() => {
          throw error;
        }),
    );
  }, [load, screen]);

  return screen ? (
    createElement(screen, { item })
  ) : (
    <Screen title={title}>
      <View testID="loading-screen" />
    </Screen>
  );
}
