import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { isDiskFull } from '@/core/errors';
import { files } from '../files';
import { extensionOf } from '../files/names';
import { nativeFile } from '../files/native';
import type { LocalFile } from '../files/types';
import { newId } from '../ids';
import type { Sharing } from './types';

/** The gallery and iOS's share sheet take the name on disk. On iOS a copy is a clone, and takes no room. */
async function underItsName(
  file: LocalFile,
): Promise<{ uri: string; discard: () => Promise<void> }> {
  const folder = `tmp/${newId()}`;
  const discard = (): Promise<void> => files.remove(folder);
  const uri = file.uri();
  if (uri.startsWith('file:') && decodeURIComponent(uri).endsWith(`/${file.name}`))
    return { uri, discard };
  // A clone still needs a folder.
  await files.makeRoom(Platform.OS === 'ios' ? 0 : file.size);
  await files.copyIn(file, `${folder}/${file.name}`);
  return { uri: nativeFile(`${folder}/${file.name}`).uri, discard };
}

/**
 * Android forbids hard links, so the patched library passes a document on as it is, and gives a
 * file the dialog's title for a name. A file's type still comes from its ending on disk.
 */
function isSharedInPlace({ uri, name }: LocalFile): boolean {
  if (Platform.OS !== 'android') return false;
  return uri().startsWith('content:') || extensionOf(uri()) === extensionOf(name);
}

async function uriToShare(file: LocalFile): Promise<string> {
  if (isSharedInPlace(file)) return file.uri();
  try {
    // A copy stays until the next launch: the other app may read it after the sheet has closed.
    return (await underItsName(file)).uri;
  } catch (error) {
    // Better under its name on disk than not at all.
    if (isDiskFull(error)) return file.uri();
    throw error;
  }
}

export const sharing: Sharing = {
  hasShareSheet: true,
  async share(file) {
    await shareAsync(await uriToShare(file), { mimeType: file.mimeType, dialogTitle: file.name });
  },
  async saveToGallery(file) {
    const { Asset } = require('expo-media-library') as typeof import('expo-media-library');
    const { uri, discard } = await underItsName(file);
    await Asset.create(uri).finally(() => void discard());
  },
};
