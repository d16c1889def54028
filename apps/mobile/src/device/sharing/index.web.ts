import type { FileSource } from '../files/types';
import type { Sharing } from './types';

async function download(file: FileSource): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri(), download: file.name }).click();
}

export const sharing: Sharing = { hasShareSheet: false, share: download, saveToGallery: download };
