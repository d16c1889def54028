import { report } from '../report';
import { openCamera } from './index';
import type { Camera, CameraSetup } from './types';

interface Holder {
  onOpen: (camera: Camera) => void;
  /** The camera is released after this. */
  onFault: (error: unknown) => void;
}

let turn = Promise.resolve();

/**
 * Holds the camera until the returned function is called. Holders take turns, since a phone has one
 * camera pipeline and a late close would stop the next holder's.
 */
export function holdCamera(setup: CameraSetup, { onOpen, onFault }: Holder): () => void {
  let wanted = true;
  let letGo = (): void => undefined;

  function release(): void {
    wanted = false;
    letGo();
  }

  function fail(error: unknown): void {
    if (wanted) onFault(error);
    release();
  }

  async function hold(): Promise<void> {
    const camera = wanted ? await openCamera(setup, fail).catch(fail) : undefined;
    if (!camera) return;
    if (wanted) {
      await new Promise<void>((resolve) => {
        letGo = resolve;
        onOpen(camera);
      });
    }
    await camera.close();
  }

  turn = turn.then(hold).catch(report);
  return release;
}
