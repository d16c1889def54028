import { files } from '../files';
import { blobSource } from '../files/web/blobSource';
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
  sourceIfAllowed: (location, name) => receivedFiles.source(location, name).catch(() => null),
  async downloadAll(entries) {
    async function* inputs(): AsyncGenerator<{ name: string } | { name: string; input: Response }> {
      // An entry that was restored shares its place with the one for the same file sent again.
      const byPlace = new Map(entries.map((entry) => [entry.location ?? entry.fileName, entry]));
      for (const { fileName: name, location, isFolder } of byPlace.values()) {
        if (isFolder || location === null) yield { name: `${name}/` };
        else yield { name, input: await fetch((await receivedFiles.source(location, name)).uri()) };
      }
    }
    const { downloadZip } = await import('client-zip');
    await sharing.share(blobSource(await downloadZip(inputs()).blob(), 'Received files.zip'));
  },
  async view(location, name) {
    const file = await receivedFiles.source(location, name);
    if (SAFE_TO_SHOW.test(file.mimeType)) window.open(file.uri(), '_blank', 'noopener');
    else await sharing.share(file);
  },
};
