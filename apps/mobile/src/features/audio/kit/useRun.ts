import { useEffect, useEffectEvent, useState } from 'react';
import { notify, notifyError } from '@/ui/notices';
import { useActive, useAwake } from '@/ui/hooks/useActive';

export interface Run<T> {
  on: boolean;
  /** What `open` gave, once it is ready. */
  handle: T | undefined;
  setOn: (on: boolean) => void;
}

/**
 * Sound that the user starts, and that stops when they leave the screen, which stays awake until
 * then. `open` calls `end` when it stops by itself, with a message if the user should hear why.
 */
export function useRun<T extends { close: () => unknown }>(
  open: (end: (message?: string) => void) => Promise<T>,
): Run<T> {
  const [on, setOn] = useState(false);
  const [handle, setHandle] = useState<T>();
  const active = useActive();
  if (on && !active) setOn(false);
  useAwake(on);
  const begin = useEffectEvent(open);

  useEffect(() => {
    if (!on) return undefined;
    let live = true;
    const opening = begin((message) => {
      if (!live) return;
      setOn(false);
      if (message) notify(message);
    }).catch((error: unknown) => {
      if (!live) return undefined;
      setOn(false);
      notifyError(error);
      return undefined;
    });
    void opening.then((opened) => live && setHandle(opened));
    return () => {
      live = false;
      setHandle(undefined);
      opening.then((opened) => opened?.close()).catch(notifyError);
    };
  }, [on]);

  return { on, handle, setOn };
}
