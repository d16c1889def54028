import type { ServeMedia } from './types';

export const serveMedia: ServeMedia = null;
