import { useEffect, useEffectEvent, useState } from 'react';
import { sleep } from '@/core/async';
import { messageOf } from '@/core/errors';
import { repeat } from '@/core/repeat';
import { holdCamera } from '@/device/camera/hold';
import type { Camera, CameraSetup } from '@/device/camera/types';
import { report } from '@/device/report';
import { notifyError } from '../notices';
import { useActive } from '../hooks/useActive';

export interface CameraWishes extends Partial<CameraSetup> {
  /** False releases the camera. */
  enabled?: boolean;
  torch?: boolean;
  zoom?: number;
  lowLight?: boolean;
}

export interface CameraState {
  /** Null until it is open, and again once released. */
  camera: Camera | null;
  /** Why it is not open, for the user. */
  fault: string | null;
  retry: () => void;
}

const FAILED_STEP = { pauseMs: 300, mostInARow: 3 };

/** How a loop tells the `useCamera` that opened its camera to give up, and offer Try again. */
const faultHandlers = new WeakMap<Camera, (error: unknown) => void>();

/** CameraX rejects a request that a newer one replaced, and any that a close cut short. */
function shownUnlessReplaced(request?: Promise<void>): () => void {
  let current = true;
  request?.catch((error: unknown) => current && notifyError(error));
  return () => (current = false);
}

/** Holds the camera while the screen is active. The caller has the camera permission. */
export function useCamera({
  facing = 'back',
  preview = true,
  photos = false,
  frameSide,
  metering,
  frameRate,
  enabled = true,
  torch = false,
  zoom = 1,
  lowLight = false,
}: CameraWishes = {}): CameraState {
  const wanted = useActive() && enabled;
  const [camera, setCamera] = useState<Camera | null>(null);
  const [fault, setFault] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!wanted) return undefined;
    function onFault(error: unknown): void {
      report(error);
      release();
      setCamera(null);
      setFault(messageOf(error));
    }
    function onOpen(opened: Camera): void {
      faultHandlers.set(opened, onFault);
      setCamera(opened);
    }
    const setup = { facing, preview, photos, frameSide, metering, frameRate };
    const release = holdCamera(setup, { onOpen, onFault });
    return () => {
      release();
      setCamera(null);
      setFault(null);
    };
  }, [wanted, facing, preview, photos, frameSide, metering, frameRate, attempt]);

  useEffect(() => shownUnlessReplaced(camera?.setTorch(torch)), [camera, torch]);
  useEffect(() => shownUnlessReplaced(camera?.setZoom(zoom)), [camera, zoom]);
  useEffect(() => shownUnlessReplaced(camera?.setLowLight(lowLight)), [camera, lowLight]);

  return { camera, fault, retry: () => setAttempt(attempt + 1) };
}

/**
 * While there is a camera, runs `step` up to `perSecond` times a second; it grabs the frame that it
 * needs. `Infinity` keeps pace with the camera. It goes on after a failed step; a few in a row become
 * the camera's fault.
 */
export function useCameraLoop(
  camera: Camera | null,
  perSecond: number,
  step: (camera: Camera, signal: AbortSignal) => Promise<unknown>,
): void {
  const latest = useEffectEvent(step);
  useEffect(() => {
    if (!camera) return undefined;
    let failures = 0;
    const tryStep = async (signal: AbortSignal): Promise<void> => {
      try {
        await latest(camera, signal);
        failures = 0;
      } catch (error) {
        if (++failures >= FAILED_STEP.mostInARow || signal.aborted) throw error;
        await sleep(FAILED_STEP.pauseMs);
      }
    };
    return repeat(perSecond, tryStep, faultHandlers.get(camera) ?? notifyError);
  }, [camera, perSecond]);
}
