import type { FileSource } from '@toolkit/link';

export type Media = Pick<FileSource, 'name' | 'size' | 'read'>;

/**
 * Lets the system's player read bytes that are in no file, at the URL that it resolves to, until
 * `signal` aborts. Null in a browser.
 */
export type ServeMedia = ((media: Media, signal: AbortSignal) => Promise<string>) | null;
