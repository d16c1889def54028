import { requireNativeModule } from 'expo';

export type KeyCommand = 'undo' | 'redo';

/** Where the pointer is, and how far a page would scroll right and down, all in points. */
export interface Wheel {
  x: number;
  y: number;
  dx: number;
  dy: number;
  shift: boolean;
}

interface Events {
  onKey: { command: KeyCommand };
  onWheel: Wheel;
}

interface KeysModule {
  addListener: <Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ) => { remove: () => void };
}

/** A phone's hardware keyboard and mouse wheel, which React Native does not report. Gives what stops it. */
export function watchKeys(
  onKey: (command: KeyCommand) => void,
  onWheel: (inWindow: Wheel) => void,
): () => void {
  const keys = requireNativeModule<KeysModule>('ToolkitKeys');
  const listeners = [
    keys.addListener('onKey', ({ command }) => onKey(command)),
    keys.addListener('onWheel', onWheel),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
