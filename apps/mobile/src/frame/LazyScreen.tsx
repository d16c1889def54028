import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { loadLate } from '@/device/loadLate';
import type { ScreenLoader, ToolScreenProps } from '@/runtime/descriptor';
import { Screen } from '@/ui/layout/Screen';

const loaded = new Map<ScreenLoader, ComponentType<ToolScreenProps>>();

async function loadScreen(load: ScreenLoader): Promise<ComponentType<ToolScreenProps>> {
  const { default: component } = await loadLate(load);
  // On phones, a module that has failed once is empty from then on.
  if (!component) throw new Error('A part of this tool failed to load.');
  loaded.set(load, component);
  return component;
}

interface Props extends ToolScreenProps {
  title: string;
  load: ScreenLoader;
}

/** `React.lazy` would hold its fallback for 300 ms, and would never retry a failed load. */
export function LazyScreen({ title, load, item }: Props): ReactElement {
  const [screen, setScreen] = useState(() => loaded.get(load));

  useEffect(() => {
    if (screen) return;
    loadScreen(load).then(
      (component) => setScreen(() => component),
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
