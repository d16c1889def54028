import type { LocalFile } from '../files/types';
import type { Sharing } from './types';

async function download(file: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri(), download: file.name }).click();
}

export const sharing: Sharing = { hasShareSheet: false, share: download, saveToGallery: download };
