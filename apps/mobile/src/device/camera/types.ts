import type { ComponentType } from 'react';
import type { ExposureSettings } from '@/core/images/exposureTags';
import type { Pixels } from '@/core/images/pixels';
import type { LocalFile } from '../files/types';
import type { Jpeg, JpegOrder } from '../images/types';

export type Facing = 'back' | 'front';

export interface CameraSetup {
  facing: Facing;
  /** False for a camera that shows nothing. */
  preview: boolean;
  /** Whether `takePhoto` will be called. */
  photos: boolean;
  /** The longest edge that a grab will ask for. Left out where nothing grabs. */
  frameSide?: number;
  /** Whether `meterPixels` or `meterJpeg` will be called. */
  metering?: boolean;
  /** Frames a second. Only iOS can take any rate, so others keep their own. */
  frameRate?: number;
}

export interface CameraAbilities {
  torch: boolean;
  /** 1 where there is no zoom. */
  maxZoom: number;
  /** Whether the device has a camera that faces the other way. */
  otherFacing: boolean;
  lowLight: boolean;
}

export interface PixelsOrder {
  /** The longer edge at most. Keep it small: JavaScript on a phone is slow at pixels. */
  side: number;
  /** Takes only a square at the middle, this fraction of the shorter edge across. */
  middle?: number;
}

/** Frames are upright and never mirrored. */
interface Timed {
  /** When the frame was captured, in seconds on a steady clock with no fixed zero. */
  time: number;
}

export type PixelFrame = Pixels & Timed;
export type JpegFrame = Jpeg & Timed;

export interface Exposure extends ExposureSettings {
  /** The frame is as bright as the camera aims for. False at its limits, and where that is unknown. */
  onTarget: boolean;
}

/** The exposure is null in browsers, and where a still has no such tags. */
export type Metered<T> = T & Timed & { exposure: Exposure | null };

export interface PreviewProps {
  fit: 'cover' | 'contain';
}

/** An open camera. Each grab waits for a new frame, so nothing queues behind a slow reader. */
export interface Camera {
  /** The way it really faces, which differs from the one asked for if there is no such camera. */
  facing: Facing;
  abilities: CameraAbilities;
  /** Fills its parent. */
  Preview: ComponentType<PreviewProps>;
  /** These three do nothing where the camera lacks the ability. */
  setTorch: (on: boolean) => Promise<void>;
  setZoom: (zoom: number) => Promise<void>;
  setLowLight: (on: boolean) => Promise<void>;
  /** A full-size JPEG in a temporary file. */
  takePhoto: () => Promise<Photo>;
  grabPixels: (order: PixelsOrder) => Promise<PixelFrame>;
  grabJpeg: (order: JpegOrder) => Promise<JpegFrame>;
  /** As the grabs, with the exposure. Android takes a still for each, so they are slower there. */
  meterPixels: (order: PixelsOrder) => Promise<Metered<Pixels>>;
  meterJpeg: (order: JpegOrder) => Promise<Metered<Jpeg>>;
  close: () => Promise<void>;
}

export interface Photo extends LocalFile {
  /** Frees its space now. Otherwise it goes at the next launch. */
  discard: () => Promise<void>;
}

/** `onFault` is called if the camera stops by itself, as when another app takes it. */
export type OpenCamera = (setup: CameraSetup, onFault: (error: Error) => void) => Promise<Camera>;
