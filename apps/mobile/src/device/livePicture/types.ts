import type { ComponentType, Ref } from 'react';
import type { Jpeg } from '../images/types';

export interface LivePictureHandle {
  /** Decodes off the JavaScript thread, and resolves once the picture has replaced the last. */
  show: (jpeg: Jpeg) => Promise<void>;
}

/** Fills its parent with the latest picture, whole. An `Image` would blink between pictures. */
export type LivePictureView = ComponentType<{ ref: Ref<LivePictureHandle> }>;
