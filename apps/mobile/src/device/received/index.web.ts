import { files } from '../files';
import { sharing } from '../sharing';
import { privatePathOf, privateTarget } from './privateTarget';
import type { ReceivedFiles } from './types';

/** Types that cannot run script. Anything else from a peer would run with the app's own storage. */
const SAFE_TO_SHOW = /^(image\/(jpeg|png|gif|webp)|video\/|audio\/|text\/plain$|application\/pdf$)/;

export const receivedFiles: ReceivedFiles = {
  chooseFolder: null,
  canUseFolder: () => false,
  target: () => privateTarget,
  source: (location, name) => files.open(privatePathOf(location) ?? '', name),
  async view(location, name) {
    const file = await receivedFiles.source(location, name);
    if (SAFE_TO_SHOW.test(file.mimeType)) window.open(file.uri(), '_blank', 'noopener');
    else await sharing.share(file);
  },
};
