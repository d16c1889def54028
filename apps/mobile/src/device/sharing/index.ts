import { shareAsync } from 'expo-sharing';
import { files } from '../files';
import { nativeFile } from '../files/native';
import type { LocalFile } from '../files/types';
import { newId } from '../ids';
import type { Sharing } from './types';

/** Other apps see the name on disk, and the system shares only `file:` URIs. */
async function underItsName(
  file: LocalFile,
): Promise<{ uri: string; discard: () => Promise<void> }> {
  const folder = `tmp/${newId()}`;
  const discard = (): Promise<void> => files.remove(folder);
  const uri = file.uri();
  if (uri.startsWith('file:') && decodeURIComponent(uri).endsWith(`/${file.name}`))
    return { uri, discard };
  await files.copyIn(file, `${folder}/${file.name}`);
  return { uri: nativeFile(`${folder}/${file.name}`).uri, discard };
}

export const sharing: Sharing = {
  hasShareSheet: true,
  async share(file) {
    // The copy stays until the next launch: the other app may read it after the sheet has closed.
    await shareAsync((await underItsName(file)).uri, {
      mimeType: file.mimeType,
      dialogTitle: file.name,
    });
  },
  async saveToGallery(file) {
    const { Asset } = require('expo-media-library') as typeof import('expo-media-library');
    const { uri, discard } = await underItsName(file);
    await Asset.create(uri).finally(() => void discard());
  },
};
