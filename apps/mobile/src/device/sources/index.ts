import type { FileSource } from '@toolkit/link';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { UserError } from '@/core/errors';
import { nativeFile, privateRoot, sourceAt, uriUnder } from '../files/native';
import type { LocalFile } from '../files/types';
import { hardware } from '../hardware';
import { pickedCopy } from '../pickers/picked';
import { isLocalFile, KEPT_FOLDER, type Sources } from './types';

/** The app's folder moves at each update on iOS, so its files are referred to by path. */
function privatePathOf(uri: string): string | null {
  const root = uriUnder(privateRoot(), '');
  return uri.startsWith(root) ? decodeURIComponent(uri.slice(root.length)) : null;
}

/** A `file:` address that another app wrote is only text: it could name one of this app's files. */
const isSharedFile = ({ value, shareType }: Sharing.SharePayload): boolean =>
  Platform.OS === 'android'
    ? value.startsWith('content://')
    : shareType !== 'text' && shareType !== 'url';

function takeCopy(uri: string | null, name?: string | null): LocalFile {
  // Android writes the address with one slash.
  const copy = uri?.replace(/^file:\/+/, 'file:///');
  if (copy && new File(copy).exists) return pickedCopy(copy, { name: name ?? undefined });
  throw new UserError('A shared file could not be copied. Free some storage, or pick it here.');
}

async function sharedFiles(payloads: Sharing.SharePayload[]): Promise<LocalFile[]> {
  if (Platform.OS === 'ios' || payloads.length === 0)
    return payloads.map(({ value }) => takeCopy(value));
  const resolved = await Sharing.getResolvedSharedPayloadsAsync();
  return resolved.filter(isSharedFile).map((each) => takeCopy(each.contentUri, each.originalName));
}

const kept = new Set<string>();

function keepCopy(source: FileSource): FileSource {
  if (!isLocalFile(source) || !privatePathOf(source.uri())?.startsWith('tmp/')) return source;
  const file = new File(source.uri());
  const path = `${KEPT_FOLDER}/${file.name}`;
  kept.add(path);
  file.moveSync(nativeFile(path));
  return sourceAt(file.uri, source);
}

export const sources: Sources = {
  keep: (files) => files.map(keepCopy),
  isKeptNow: (path) => kept.has(path),
  referenceTo: (source) =>
    isLocalFile(source) ? (privatePathOf(source.uri()) ?? source.uri()) : undefined,
  reopen(reference, known) {
    const isUri = /^(file|content):/.test(reference);
    try {
      return sourceAt(isUri ? reference : uriUnder(privateRoot(), reference), known);
    } catch {
      // The system has taken the app's access to it away.
      return undefined;
    }
  },
  keepAccessTo: async (references) =>
    hardware().keepAccessTo(references.filter((each) => each.startsWith('content:'))),
  // The library's `useIncomingShare` would fetch a shared link from the internet, to learn its type.
  async takeShared() {
    const payloads = Sharing.getSharedPayloads();
    const texts = payloads.filter((each) => !isSharedFile(each)).map(({ value }) => value);
    const taking = sharedFiles(payloads.filter(isSharedFile));
    return { texts, files: await taking.finally(Sharing.clearSharedPayloads) };
  },
};
