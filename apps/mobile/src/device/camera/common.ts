import { Platform } from 'react-native';
import { fileStamp } from '@/core/dates';
import { UserError } from '@/core/errors';
import type { Size } from '@/core/images/pixels';
import { files } from '../files';
import { newId } from '../ids';
import type { Photo } from './types';

export const photoName = (): string => `Photo ${fileStamp(Date.now())}.jpg`;

/** A photo in the temporary file that `fill` writes. */
export async function temporaryPhoto(fill: (path: string) => Promise<void> | void): Promise<Photo> {
  const path = `tmp/${newId()}.jpg`;
  await fill(path);
  const file = await files.open(path, photoName());
  // A browser's download goes on reading the file after it has begun, so there it waits for the sweep.
  const discard = async (): Promise<void> =>
    Platform.OS === 'web' ? undefined : files.remove(path);
  return Object.assign(file, { discard });
}

export const cameraClosed = (): UserError => new UserError('The camera was closed.');

export const cameraBusy = (): UserError =>
  new UserError('The camera is not available. Close other apps that use it, then try again.');

/** The part of a frame that a `PixelsOrder` asks for. */
export function regionOf(frame: Size, middle?: number): Size & { x: number; y: number } {
  const { width, height } = frame;
  if (!middle) return { x: 0, y: 0, width, height };
  const edge = Math.max(1, Math.round(Math.min(width, height) * middle));
  return { x: (width - edge) >> 1, y: (height - edge) >> 1, width: edge, height: edge };
}
