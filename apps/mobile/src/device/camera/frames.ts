import { Platform } from 'react-native';
import type { Image, RawPixelData } from 'react-native-nitro-image';
import { HybridFrameConverter, type CameraFrameOutput } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { fitWithin, type Pixels } from '@/core/images/pixels';
import { cameraClosed, regionOf } from './common';
import type { Camera } from './types';

/** CameraX stamps frames in nanoseconds, and AVFoundation in seconds. */
const STAMP_SECONDS = Platform.OS === 'android' ? 1e-9 : 1;

/** `made` collects the images derived from the frame, to be freed with it. */
type Reading<T> = (image: Image, made: Image[]) => Promise<T>;

interface Waiter {
  serve: (image: Image, made: Image[], time: number) => Promise<void>;
  fail: (error: Error) => void;
}

function asRgba({ buffer, width, height, pixelFormat }: RawPixelData): Pixels {
  const data = new Uint8Array(buffer);
  if (pixelFormat.length !== 4) throw new Error(`Frames in ${pixelFormat} cannot be read.`);
  if (pixelFormat !== 'RGBA') {
    const red = pixelFormat.indexOf('R');
    const green = pixelFormat.indexOf('G');
    const blue = pixelFormat.indexOf('B');
    for (let at = 0; at < data.length; at += 4) {
      const r = data[at + red]!;
      const g = data[at + green]!;
      data[at + 2] = data[at + blue]!;
      data[at + 1] = g;
      data[at] = r;
      data[at + 3] = 255;
    }
  }
  return { data, width, height };
}

async function shrunk(image: Image, side: number, made: Image[]): Promise<Image> {
  const { width, height } = fitWithin(image, side);
  const smaller = await image.resizeAsync(width, height);
  made.push(smaller);
  return smaller;
}

/**
 * The camera's own thread turns a frame into an image only while one is wanted. Cropping, scaling
 * and encoding then run on native threads, so JavaScript sees only the result.
 */
export function tapFrames(
  output: CameraFrameOutput,
): Pick<Camera, 'grabPixels' | 'grabJpeg'> & { stop: () => void } {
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
    grabPixels: ({ side, middle }) =>
      fromNextFrame(async (image, made) => {
        const { x, y, width, height } = regionOf(image, middle);
        const part = middle ? await image.cropAsync(x, y, x + width, y + height) : image;
        if (middle) made.push(part);
        return asRgba(await (await shrunk(part, side, made)).toRawPixelDataAsync());
      }),
    grabJpeg: ({ side, quality }) =>
      fromNextFrame(async (image, made) => {
        const fitted = await shrunk(image, side, made);
        const { buffer, width, height } = await fitted.toEncodedImageDataAsync(
          'jpg',
          Math.round(quality * 100),
        );
        return { bytes: new Uint8Array(buffer), width, height };
      }),
    stop() {
      stopped = true;
      runtime.setOnFrameCallback(output, undefined);
      for (const { fail } of waiters.splice(0)) fail(cameraClosed());
    },
  };
}
