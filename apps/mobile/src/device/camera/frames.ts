import { Platform } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import { HybridFrameConverter, type CameraFrameOutput } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { cameraClosed } from './common';
import type { Reading } from './readings';

/** CameraX stamps frames in nanoseconds, and AVFoundation in seconds. */
const STAMP_SECONDS = Platform.OS === 'android' ? 1e-9 : 1;

interface Waiter {
  serve: (image: Image, made: Image[], time: number) => Promise<void>;
  fail: (error: Error) => void;
}

/**
 * The camera's own thread turns a frame into an image only while one is wanted. Cropping, scaling
 * and encoding then run on native threads, so JavaScript sees only the result.
 */
export function readFrames(output: CameraFrameOutput): {
  next: <T>(read: Reading<T>) => Promise<T & { time: number }>;
  stop: () => void;
} {
  const wanted = createSynchronizable(false);
  const runtime = provider.createRuntimeForThread(output.thread);
  const waiters: Waiter[] = [];
  let stopped = false;

  const deliver = (image: Image, stamp: number): void => {
    const made = [image];
    const served = waiters.splice(0).map(({ serve }) => serve(image, made, stamp * STAMP_SECONDS));
    void Promise.all(served).then(() => made.forEach((each) => each.dispose()));
  };

  const refuse = (reason: string): void => {
    for (const { fail } of waiters.splice(0)) fail(new Error(reason));
  };

  runtime.setOnFrameCallback(output, (frame) => {
    'worklet';
    try {
      if (!wanted.getBlocking()) return;
      const image = HybridFrameConverter.convertFrameToImage(frame);
      wanted.setBlocking(false);
      scheduleOnRN(deliver, image, frame.timestamp);
    } catch (error) {
      // The library would only log this, and the grab would wait for ever.
      wanted.setBlocking(false);
      scheduleOnRN(refuse, String(error));
    } finally {
      frame.dispose();
    }
  });

  function fromNextFrame<T>(read: Reading<T>): Promise<T & { time: number }> {
    if (stopped) return Promise.reject(cameraClosed());
    return new Promise((resolve, fail) => {
      waiters.push({
        serve: (image, made, time) =>
          read(image, made).then((result) => resolve({ ...result, time }), fail),
        fail,
      });
      wanted.setBlocking(true);
    });
  }

  return {
    next: fromNextFrame,
    stop() {
      stopped = true;
      runtime.setOnFrameCallback(output, undefined);
      for (const { fail } of waiters.splice(0)) fail(cameraClosed());
    },
  };
}
