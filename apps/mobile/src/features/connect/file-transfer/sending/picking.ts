import type { FileSource, Transfer } from '@toolkit/link';
import { emptyFolder } from '@toolkit/link/fileSource';
import { store } from '@/core/store';
import { isGalleryType, mimeTypeOf } from '@/device/files/names';
import { pick } from '@/device/pickers';
import { sources } from '@/device/sources';
import { linkAtom } from '@/runtime/connection/state';
import { send } from '@/runtime/connection/transfers/sending';
import { addToOutbox } from '@/runtime/connection/transfers/state';

const PICKERS = {
  files: () => pick.files({ multiple: true }),
  photos: () => pick.photos({ videos: true, multiple: true }),
  async folder(): Promise<FileSource[]> {
    const empty: FileSource[] = [];
    const files = await pick.folder((folders) => empty.push(emptyFolder(folders)));
    return [...files, ...empty];
  },
};

export type PickerKind = keyof typeof PICKERS;

const pickToKeep = async (kind: PickerKind): Promise<FileSource[]> =>
  sources.keep(await PICKERS[kind]());

export async function pickAndSend(kind: PickerKind): Promise<void> {
  await send({ files: await pickToKeep(kind), texts: [] });
}

/** Opens the picker that the file probably came from, and sends to the same device. */
export async function pickAgain({ fileName, peerId }: Transfer): Promise<void> {
  const alone = isGalleryType(mimeTypeOf(fileName)) ? 'photos' : 'files';
  const files = await pickToKeep(fileName.includes('/') ? 'folder' : alone);
  const link = store.get(linkAtom);
  if (link?.peer(peerId)) link.transfers.send(peerId, files);
  else await send({ files, texts: [] });
}

export async function takeShared(): Promise<void> {
  const { files, texts } = await sources.takeShared();
  addToOutbox({ files: sources.keep(files), texts });
}
