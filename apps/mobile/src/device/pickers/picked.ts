import { File } from 'expo-file-system';
import { isDiskFull, UserError } from '@/core/errors';
import { extensionOf } from '../files/names';
import { scratchFile, sourceAt } from '../files/native';
import type { LocalFile } from '../files/types';
import { hardware } from '../hardware';

const PHONE_STORAGE = 'content://com.android.externalstorage.documents/';

/**
 * A source for a copy that the system made for this app. It is moved at once, since the system
 * empties its inbox and the caches while the app runs.
 */
export function pickedCopy(uri: string, known: Partial<LocalFile> = {}): LocalFile {
  const file = new File(uri);
  const name = known.name ?? file.name;
  file.moveSync(scratchFile(extensionOf(file.name)));
  return sourceAt(file.uri, { ...known, name });
}

/** A source for a document that belongs to another app, which may hold it only in the cloud. */
export async function pickedDocument(
  uri: string,
  known: Partial<LocalFile> & { name: string },
): Promise<LocalFile> {
  if (uri.startsWith(PHONE_STORAGE)) return sourceAt(uri, known);
  const seekable = await hardware()
    .makeSeekable(uri, scratchFile(extensionOf(known.name)).uri)
    .catch((cause: unknown) => {
      if (isDiskFull(cause)) throw cause;
      throw new UserError(
        `“${known.name}” could not be read. If it is in the cloud, download it, then try again.`,
        { cause },
      );
    });
  return sourceAt(seekable, seekable === uri ? known : { ...known, size: undefined });
}
