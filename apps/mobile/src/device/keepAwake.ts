import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A browser may refuse. */
export function keepAwake(): () => void {
  const tag = `toolkit-${holds++}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
