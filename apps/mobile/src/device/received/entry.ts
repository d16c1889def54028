import type { InboxEntry } from '@toolkit/link';
import type { FileSource } from '../files/types';
import type { Location } from './types';

export function entryAt(
  location: Location,
  { name, isFolder }: Pick<InboxEntry, 'name' | 'isFolder'>,
  source: () => FileSource | Promise<FileSource>,
): InboxEntry {
  return { name, isFolder, open: async () => ({ ...(await source()), location }) };
}
