import type { InboxEntry } from '@toolkit/link';
import type { LocalFile } from '../files/types';
import type { Location } from './types';

export function entryAt(
  location: Location,
  { name, isFolder }: Pick<InboxEntry, 'name' | 'isFolder'>,
  source: () => LocalFile | Promise<LocalFile>,
): InboxEntry {
  return { name, isFolder, open: async () => ({ ...(await source()), location }) };
}
