import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';

/** A sound or video that the user recorded. */
export interface KeptMedia {
  id: string;
  name: string;
  /** A path in the file store. */
  uri: string;
  durationMs: number;
  bytes: number;
}

export function mediaFile({ uri, name }: KeptMedia): Promise<LocalFile> {
  return files.open(uri, name + uri.slice(uri.lastIndexOf('.')));
}
